/** Handlers by `KeyboardEvent.key`, such as "j" or "Escape". */
export type Shortcuts = Record<string, (() => void) | undefined>;

/** React Native reports no hardware key events on phones. */
export function useShortcuts(_shortcuts: Shortcuts): void {}
