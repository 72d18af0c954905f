/**
 * Leaves the bundle's top-level code first. Libraries throw and catch errors as they load, and a
 * stack trace that reaches the top level makes V8 parse the whole bundle again.
 */
export function scheduleLaunch(launchApp: () => void): void {
  queueMicrotask(launchApp);
}
