/** A phone app is installed and updated by its store. */
export function Upkeep(): null {
  return null;
}
