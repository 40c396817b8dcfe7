/** Prints `message` to stderr, without a stack trace, and exits with status 1. */
export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}
