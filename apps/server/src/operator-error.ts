/** A failure that whoever runs the server can mend. It is shown as one line, with no stack. */
export class OperatorError extends Error {}

/** Node gives no message when each address of a host has refused a connection, only the errors inside. */
export function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
