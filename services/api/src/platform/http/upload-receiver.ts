import { unescape } from 'node:querystring';
import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { Injectable } from '@nestjs/common';
import { cleanLine } from '@rung/shared/core';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { Settings } from '../settings';
import type { ReceivedFile } from './endpoint';
import { fileTooLarge, invalid } from './refusals';

const FORM_OVERHEAD_BYTES = 1024 * 1024;
const MAX_NAME_LENGTH = 200;

@Injectable()
export class UploadReceiver {
  private readonly incoming: string;

  constructor(settings: Settings) {
    this.incoming = settings.folder('incoming');
  }

  /** Streams the upload into a folder of its own, which is removed once `use` is done with it. */
  async receive<T>(
    request: Request,
    response: Response,
    maxBytes: number,
    use: (file: ReceivedFile) => Promise<T>,
  ): Promise<T> {
    if (Number(request.header('Content-Length')) > maxBytes + FORM_OVERHEAD_BYTES)
      throw fileTooLarge(maxBytes);
    const dest = await mkdtemp(join(this.incoming, 'upload-'));
    try {
      const form = multer({
        dest,
        defParamCharset: 'utf8',
        limits: { fileSize: maxBytes, files: 1, fields: 20 },
      });
      await promisify(form.single('file'))(request, response).catch((error: unknown) => {
        if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') throw fileTooLarge(maxBytes);
        throw invalid('file', 'The upload could not be read. Send one file, in the part "file".');
      });
      if (!request.file) throw invalid('file', 'Choose a file to upload.');
      const { path, originalname, size } = request.file;
      if (size === 0) throw invalid('file', 'This file is empty.');
      return await use({
        path,
        // React Native percent-encodes a file's name, as RFC 7578 allows.
        name: cleanLine(unescape(originalname).slice(-MAX_NAME_LENGTH)) || 'file',
        bytes: size,
      });
    } finally {
      await rm(dest, { recursive: true, force: true });
    }
  }
}
