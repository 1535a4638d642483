import { File } from 'expo-file-system';

/** Expo's fetch takes a form's files as blobs, not as `{uri}` parts. */
export async function photoFile(uri: string): Promise<Blob> {
  return new File(uri);
}
