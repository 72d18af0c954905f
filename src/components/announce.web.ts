const MESSAGE_LIFETIME_MS = 3000;

// react-native-web's AccessibilityInfo announces nothing, so a live region does.
const liveRegion = document.body.appendChild(document.createElement("div"));
liveRegion.setAttribute("aria-live", "polite");
liveRegion.style.cssText =
  "position: fixed; top: 0; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%)";

export function announce(message: string): void {
  const messageElement = liveRegion.appendChild(document.createElement("div"));
  messageElement.textContent = message;
  setTimeout(() => messageElement.remove(), MESSAGE_LIFETIME_MS);
}
