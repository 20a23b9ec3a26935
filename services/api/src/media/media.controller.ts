import { Controller } from '@nestjs/common';
import { mediaRoutes as routes } from '@rung/shared/media';
import type { Response } from 'express';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { FileStore } from '../platform/storage/file-store';
import { MediaService, storageKey } from './media.service';
import { fileUrlOf, type StoredFile } from './media.tables';
import { SignedLinks } from './signed-links';

@Controller()
export class MediaController {
  constructor(
    private readonly media: MediaService,
    private readonly links: SignedLinks,
    private readonly store: FileStore,
  ) {}

  @Endpoint(routes.upload)
  upload({ userId, file }: Call<typeof routes.upload>): Promise<Answer<typeof routes.upload>> {
    return this.media.save(userId, file);
  }

  @Endpoint(routes.download)
  async download({ userId, params, query, response }: Call<typeof routes.download>): Promise<void> {
    await this.send(await this.media.readableBy(userId, fileUrlOf(params.id)), query.thumbnail, response);
  }

  @Endpoint(routes.signLink)
  async signLink({ userId, query }: Call<typeof routes.signLink>): Promise<Answer<typeof routes.signLink>> {
    const file = await this.media.readableBy(userId, query.url);
    return this.links.sign(file.url);
  }

  @Endpoint(routes.followLink)
  async followLink({ params, query, response }: Call<typeof routes.followLink>): Promise<void> {
    await this.send(
      await this.media.get(await this.links.fileUrlIn(params.token)),
      query.thumbnail,
      response,
    );
  }

  private send(file: StoredFile, thumbnail: boolean, response: Response): Promise<void> {
    if (file.type === 'document') response.attachment(file.name);
    if (file.isPublic) response.set('Cache-Control', 'max-age=31536000, immutable');
    response.type(file.contentType).set('Content-Security-Policy', "default-src 'none'; sandbox");
    return this.store.send(storageKey(file.url, thumbnail && file.type === 'photo'), response);
  }
}
