import { createReadStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { S3 } from '@aws-sdk/client-s3';
import type { Response } from 'express';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { FileStore } from './file-store';

// The SDK is pinned to a release that runs here, and its notice about later ones would break the log's JSON.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';

export class S3Store extends FileStore {
  private constructor(
    private readonly s3: S3,
    private readonly bucket: string,
  ) {
    super();
  }

  static async open(bucket: string, { env }: Settings): Promise<S3Store> {
    const {
      S3_ENDPOINT: endpoint,
      S3_ACCESS_KEY_ID: accessKeyId,
      S3_SECRET_ACCESS_KEY: secretAccessKey,
    } = env;
    const s3 = new S3({
      endpoint,
      region: env.S3_REGION,
      credentials: accessKeyId && secretAccessKey ? { accessKeyId, secretAccessKey } : undefined,
      // Stores other than Amazon's seldom have a host name for each bucket, or its newer checksums.
      forcePathStyle: endpoint !== undefined,
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
    });
    await s3.headBucket({ Bucket: bucket }).catch((error: NodeJS.ErrnoException) => {
      throw new OperatorError(
        `Cannot open the bucket ${bucket} (${error.code ?? error.name}). Check the S3 settings.`,
      );
    });
    return new S3Store(s3, bucket);
  }

  async put(key: string, localPath: string): Promise<void> {
    await this.s3.putObject({ Bucket: this.bucket, Key: key, Body: createReadStream(localPath) });
    await rm(localPath);
  }

  async read(key: string): Promise<Readable> {
    return (await this.s3.getObject({ Bucket: this.bucket, Key: key })).Body as Readable;
  }

  async send(key: string, response: Response): Promise<void> {
    const object = await this.s3
      .getObject({ Bucket: this.bucket, Key: key, Range: response.req.header('Range') })
      .catch((error: Error) => {
        throw error.name === 'InvalidRange' ? Object.assign(error, { status: 416 }) : error;
      });
    response.set({ 'Accept-Ranges': 'bytes', 'Content-Length': object.ContentLength });
    if (object.ContentRange) response.status(206).set('Content-Range', object.ContentRange);
    // A reader who leaves halfway, as a seeking video player does, is no fault.
    await pipeline(object.Body as Readable, response).catch(() => undefined);
  }

  async remove(key: string): Promise<void> {
    await this.s3.deleteObject({ Bucket: this.bucket, Key: key });
  }
}
