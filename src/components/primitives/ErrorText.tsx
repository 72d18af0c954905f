import { useEffect } from "react";
import { Platform } from "react-native";

import { announce } from "../announce";
import { Text } from "./Text";

/** An inline error that screen readers speak when it appears. */
export function ErrorText({ message, id }: { message: string; id?: string }) {
  useEffect(() => {
    // Browsers announce the alert role themselves.
    if (Platform.OS !== "web") announce(message);
  }, [message]);

  return (
    <Text id={id} role="alert" variant="control" tone="danger">
      {message}
    </Text>
  );
}
