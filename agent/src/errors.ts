/** A failure whose `message` is written for the operator and may be shown unchanged. */
export class OperatorError extends Error {}

/** Returns the `code` of a Node.js system error, such as `ENOENT`. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
