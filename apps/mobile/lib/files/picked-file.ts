import type { MediaType } from '@rung/shared/media';

/** A file that the member chose, copied into the app's own storage. It is plain JSON, so a draft can hold it. */
export interface PickedFile {
  pickedId: string;
  type: MediaType;
  name: string;
  mimeType: string;
  bytes: number;
  width: number | null;
  height: number | null;
}

export function isPickedFile(value: unknown): value is PickedFile {
  return typeof value === 'object' && value !== null && 'pickedId' in value;
}

export const MISSING_FILE_MESSAGE = 'A file that you attached is no longer on this device. Attach it again.';
