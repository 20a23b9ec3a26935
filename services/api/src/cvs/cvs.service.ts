import { parse } from 'node:path';
import { Injectable } from '@nestjs/common';
import { type CvChanges, type CvInput, MAX_CVS } from '@rung/shared/cvs';
import { ApplicationHooks } from '../applications/application-hooks';
import type { ApplicationRow } from '../applications/applications.tables';
import { MediaService } from '../media/media.service';
import { againstRule, found, invalid } from '../platform/http/refusals';
import { FieldService } from '../profiles/fields.service';
import { MemberService } from '../profiles/members.service';
import { CvQueries, type CvRecord } from './cvs.queries';

@Injectable()
export class CvService {
  constructor(
    private readonly queries: CvQueries,
    private readonly members: MemberService,
    private readonly fields: FieldService,
    private readonly media: MediaService,
    applications: ApplicationHooks,
  ) {
    applications.submitted.listen(({ application }) => this.noteSent(application));
  }

  of(userId: string): Promise<CvRecord[]> {
    return this.queries.of(userId);
  }

  /** A file that is already in the list stays there once. */
  async add(userId: string, { url, name }: CvInput): Promise<CvRecord> {
    const file = await this.media.owned({ url, ownerId: userId, field: 'url', types: ['document'] });
    const kept = await this.lockedList(userId);
    if (!kept.some((cv) => cv.url === url)) {
      if (kept.length >= MAX_CVS) {
        throw againstRule('too_many_cvs', `You can keep up to ${MAX_CVS} CVs. Remove one first.`);
      }
      await this.queries.insert({ userId, url, name: name ?? parse(file.name).name });
    }
    return this.find(userId, (cv) => cv.url === url);
  }

  async change(userId: string, id: string, { name, defaultForFieldIds }: CvChanges): Promise<CvRecord> {
    await this.members.lock(userId);
    await this.find(userId, (cv) => cv.id === id);
    if (name) await this.queries.update(id, { name });
    if (defaultForFieldIds) {
      const own = (await this.fields.of(userId)).map((field) => field.id);
      if (defaultForFieldIds.some((fieldId) => !own.includes(fieldId))) {
        throw invalid('defaultForFieldIds', 'Choose among your own fields.');
      }
      await this.queries.setDefaults(id, [...new Set(defaultForFieldIds)]);
    }
    return this.find(userId, (cv) => cv.id === id);
  }

  async remove(userId: string, id: string): Promise<void> {
    await this.find(userId, (cv) => cv.id === id);
    await this.queries.remove(id);
  }

  /** A full list never stops an application: the CV that has gone unused the longest makes room. */
  private async noteSent({ userId, cvUrl: url, cvName, createdAt }: ApplicationRow): Promise<void> {
    if (!url || !cvName) return;
    const kept = await this.lockedList(userId);
    const known = kept.find((cv) => cv.url === url);
    if (known) return this.queries.update(known.id, { lastUsedAt: createdAt });
    const spare = kept.findLast(({ defaultForFieldIds }) => defaultForFieldIds.length === 0);
    if (spare && kept.length >= MAX_CVS) await this.queries.remove(spare.id);
    await this.queries.insert({ userId, url, name: parse(cvName).name, lastUsedAt: createdAt });
  }

  private async lockedList(userId: string): Promise<CvRecord[]> {
    await this.members.lock(userId);
    return this.of(userId);
  }

  private async find(userId: string, matches: (cv: CvRecord) => boolean): Promise<CvRecord> {
    return found((await this.of(userId)).find(matches), 'CV');
  }
}
