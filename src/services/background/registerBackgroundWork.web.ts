/** A browser runs neither background tasks nor widgets. */
export function registerBackgroundWork(): void {}
