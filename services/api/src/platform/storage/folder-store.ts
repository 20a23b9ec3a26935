import { open, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import type { Response } from 'express';
import type { Settings } from '../settings';
import { FileStore } from './file-store';

export class FolderStore extends FileStore {
  private readonly root: string;

  constructor(settings: Settings) {
    super();
    this.root = settings.folder('files');
  }

  async put(key: string, localPath: string): Promise<void> {
    const file = await open(localPath, 'r+');
    await file.sync().finally(() => file.close());
    await rename(localPath, join(this.root, key));
  }

  async read(key: string): Promise<Readable> {
    return (await open(join(this.root, key))).createReadStream();
  }

  send(key: string, response: Response): Promise<void> {
    return new Promise((resolve, reject) => {
      response.sendFile(key, { root: this.root, cacheControl: false }, (error?: Error) =>
        // A reader who leaves halfway, as a seeking video player does, is no fault.
        error && !response.headersSent && !response.destroyed ? reject(error) : resolve(),
      );
    });
  }

  remove(key: string): Promise<void> {
    return rm(join(this.root, key), { force: true });
  }
}
