import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Injectable } from '@nestjs/common';
import { MEDIA_LIMITS, type MediaType } from '@rung/shared/media';
import type { ReceivedFile } from '../platform/http/endpoint';
import { found, invalid, notFound, notSignedIn, tooLarge } from '../platform/http/refusals';
import { type RateLimit, RateLimits } from '../platform/rate-limits';
import { Settings } from '../platform/settings';
import { FileStore } from '../platform/storage/file-store';
import { MediaQueries } from './media.queries';
import { fileIdOf, fileUrlOf, type StoredFile } from './media.tables';
import { prepareUpload } from './prepare-upload';

const UPLOADS: RateLimit = { name: 'uploads', times: 600, perSeconds: 3600 };

/** An upload may wait this long in a draft, or in an offline queue, before anything refers to it. */
export const UNUSED_DAYS = 30;

const TYPE_NAMES: Record<MediaType, string> = {
  photo: 'a photo',
  video: 'a video',
  document: 'a PDF or DOCX',
};

interface FileUse {
  url: string;
  ownerId: string;
  /** The input that the file was given in, for the refusal. */
  field: string;
  types: MediaType[];
}

type ReadRule = (url: string, userId: string) => Promise<boolean>;

export function storageKey(url: string, thumbnail = false): string {
  return fileIdOf(url) + (thumbnail ? '.thumbnail' : '');
}

@Injectable()
export class MediaService {
  private readonly readRules: ReadRule[] = [];

  constructor(
    private readonly queries: MediaQueries,
    private readonly store: FileStore,
    private readonly limits: RateLimits,
    private readonly settings: Settings,
  ) {}

  /** Lets a domain open the private files that it refers to, such as a CV to the admins it was sent to. */
  allowReading(rule: ReadRule): void {
    this.readRules.push(rule);
  }

  async save(ownerId: string, received: ReceivedFile): Promise<StoredFile> {
    await this.limits.spend(UPLOADS, ownerId);
    const { path, thumbnailPath, ...details } = await prepareUpload(received);
    if ((await this.queries.bytesOf(ownerId)) + details.bytes > MEDIA_LIMITS.bytesPerMember) {
      throw tooLarge(
        `You have reached your ${MEDIA_LIMITS.bytesPerMember / 2 ** 30} GB of files. Delete some posts, and their room comes back within ${UNUSED_DAYS} days.`,
      );
    }
    // Wholly random, because a public file's address is all that is needed to read it.
    const url = fileUrlOf(randomUUID());
    await this.store.put(storageKey(url), path);
    if (thumbnailPath) await this.store.put(storageKey(url, true), thumbnailPath);
    return this.queries.insert({ ...details, url, ownerId });
  }

  /** Keeps a file that the server made, as if the member had uploaded it. */
  async saveMade(ownerId: string, name: string, content: Buffer): Promise<StoredFile> {
    const path = join(this.settings.folder('incoming'), randomUUID());
    await writeFile(path, content);
    return this.save(ownerId, { path, name, bytes: content.length }).finally(() => rm(path, { force: true }));
  }

  /** Checks that a member is attaching a file of their own, and of the right kind. */
  async owned({ url, ownerId, field, types }: FileUse): Promise<StoredFile> {
    const file = await this.queries.byUrl(url);
    if (file?.ownerId !== ownerId) throw invalid(field, 'This file is not one of yours. Upload it again.');
    if (!types.includes(file.type)) {
      throw invalid(field, `Use ${types.map((type) => TYPE_NAMES[type]).join(' or ')}.`);
    }
    return file;
  }

  /** As `owned`, and the file then opens for anyone who has its address. */
  async publish(use: FileUse): Promise<StoredFile> {
    const file = await this.owned(use);
    await this.queries.setPublic(file.url, true);
    return file;
  }

  /** Makes a published file private again. */
  withdraw(url: string): Promise<void> {
    return this.queries.setPublic(url, false);
  }

  async get(url: string): Promise<StoredFile> {
    return found(await this.queries.byUrl(url), 'file');
  }

  async readableBy(userId: string | undefined, url: string): Promise<StoredFile> {
    const file = await this.get(url);
    if (file.isPublic || file.ownerId === userId) return file;
    if (!userId) throw notSignedIn();
    for (const allows of this.readRules) if (await allows(url, userId)) return file;
    throw notFound('file');
  }
}
