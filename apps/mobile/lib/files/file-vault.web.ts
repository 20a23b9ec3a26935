import { createStore, del, get, keys, set } from 'idb-keyval';
import { ReadableError } from '../api/errors';
import { MISSING_FILE_MESSAGE, type PickedFile } from './picked-file';

const vault = createStore('rung-files', 'picked');
const objectUrls = new Map<string, string>();

async function blobOf(pickedId: string): Promise<Blob> {
  const blob = await get<Blob>(pickedId, vault);
  if (!blob) throw new ReadableError(MISSING_FILE_MESSAGE);
  return blob;
}

export async function keepFile(pickedId: string, uri: string): Promise<number> {
  const blob = await (await fetch(uri)).blob();
  await set(pickedId, blob, vault);
  return blob.size;
}

export async function pickedFileUri({ pickedId }: Pick<PickedFile, 'pickedId'>): Promise<string> {
  const url = objectUrls.get(pickedId) ?? URL.createObjectURL(await blobOf(pickedId));
  objectUrls.set(pickedId, url);
  return url;
}

export async function appendPickedFile(form: FormData, file: PickedFile): Promise<void> {
  form.append('file', await blobOf(file.pickedId), file.name);
}

export function keptFileIds(): Promise<string[]> {
  return keys<string>(vault);
}

export function dropFile(pickedId: string): Promise<void> {
  return del(pickedId, vault);
}
