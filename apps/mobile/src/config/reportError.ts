/** The one place where unexpected errors go. It writes to the console and sends nothing. */
export function reportError(error: unknown): void {
  console.error(error);
}
