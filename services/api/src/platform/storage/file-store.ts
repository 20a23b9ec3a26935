import type { Readable } from 'node:stream';
import type { Response } from 'express';

/** Where uploaded bytes live, under keys that the server generates. */
export abstract class FileStore {
  /** Takes over the file at `localPath`, and resolves once it would survive a crash. */
  abstract put(key: string, localPath: string): Promise<void>;
  abstract read(key: string): Promise<Readable>;
  /** Streams the bytes to an HTTP response, honouring its request's Range header. */
  abstract send(key: string, response: Response): Promise<void>;
  abstract remove(key: string): Promise<void>;
}
