/** A phone expects the root component and the background task as soon as the bundle has run. */
export function scheduleLaunch(launchApp: () => void): void {
  launchApp();
}
