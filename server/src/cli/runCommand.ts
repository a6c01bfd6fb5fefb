/** Reports a failure as one line and a non-zero exit code, without a stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    // Connecting to a host with several addresses fails with an AggregateError.
    const cause: unknown =
      error instanceof AggregateError ? error.errors[0] : error;
    console.error(cause instanceof Error ? cause.message : cause);
    process.exit(1);
  }
}
