/** Returns the `code` that Node.js, undici and PostgreSQL errors carry. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && "code" in error && typeof error.code === "string"
    ? error.code
    : undefined;
}

/** Describes an error for the log. The message is omitted: it can quote a URL or a credential. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return "Non-error value thrown";
  const frames = error.stack?.split("\n").filter((line) => line.startsWith("    at ")) ?? [];
  return [`${error.name} (code ${getErrorCode(error) ?? "none"})`, ...frames].join("\n");
}
