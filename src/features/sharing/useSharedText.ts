import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { useEffect, useState } from "react";
import { Linking } from "react-native";

function readSharedText(): string {
  const payloads = getSharedPayloads();
  const urlPayload = payloads.find((payload) => payload.shareType === "url");
  return urlPayload?.value ?? payloads.map((payload) => payload.value).join("\n");
}

/**
 * Returns the text that the share sheet delivered last, and consumes it so that it is offered once.
 * The library's `useIncomingShare` is avoided because it requests each shared URL from the device.
 */
export function useSharedText(): string {
  const [text, setText] = useState(readSharedText);

  useEffect(() => {
    clearSharedPayloads();
    // Each further share announces itself as a link while this screen is still open.
    const subscription = Linking.addEventListener("url", () => {
      const nextText = readSharedText();
      clearSharedPayloads();
      if (nextText !== "") setText(nextText);
    });
    return () => subscription.remove();
  }, []);

  return text;
}
