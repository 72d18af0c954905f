/** React Native reports no hardware key events on phones. */
export function useArrowKeyFocus(): void {}
