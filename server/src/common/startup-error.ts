/** A failure that the operator can correct; its one-line message says how. */
export class StartupError extends Error {}

/** Runs an entry point, and reports a StartupError as one line instead of a stack trace. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
