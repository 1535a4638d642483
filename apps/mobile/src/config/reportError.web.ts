/** The web build sends no reports. */
export function reportError(error: unknown): void {
  console.error(error);
}
