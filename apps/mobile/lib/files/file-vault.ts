import { Directory, File, Paths } from 'expo-file-system';
import { ReadableError } from '../api/errors';
import { MISSING_FILE_MESSAGE, type PickedFile } from './picked-file';

// The system may empty the picker's cache at any time, and the documents folder's own path changes with updates.
const vault = (): Directory => new Directory(Paths.document, 'picked');

/** Copies a file out of the picker's cache, and returns its size. */
export async function keepFile(pickedId: string, uri: string): Promise<number> {
  vault().create({ idempotent: true });
  const kept = new File(vault(), pickedId);
  await new File(uri).copy(kept);
  return kept.size;
}

export function pickedFileUri({ pickedId }: Pick<PickedFile, 'pickedId'>): Promise<string> {
  const kept = new File(vault(), pickedId);
  return kept.exists ? Promise.resolve(kept.uri) : Promise.reject(new ReadableError(MISSING_FILE_MESSAGE));
}

/** React Native's XMLHttpRequest streams such a part from disk. Expo's `fetch` would refuse it. */
export async function appendPickedFile(form: FormData, file: PickedFile): Promise<void> {
  const part = { uri: await pickedFileUri(file), name: file.name, type: file.mimeType };
  form.append('file', part as unknown as Blob);
}

export function keptFileIds(): Promise<string[]> {
  return Promise.resolve(
    vault().exists
      ? vault()
          .list()
          .map((kept) => kept.name)
      : [],
  );
}

export function dropFile(pickedId: string): Promise<void> {
  new File(vault(), pickedId).delete();
  return Promise.resolve();
}
