export async function photoFile(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
