/** A fault of the developer's machine. Its message is one sentence that says what to do, and needs no stack trace. */
export class SetupError extends Error {}
