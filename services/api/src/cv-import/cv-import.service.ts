import { Injectable } from '@nestjs/common';
import type { ProfilePreview, ReviewedImport } from '@rung/shared/cvs';
import type { ReceivedFile } from '../platform/http/endpoint';
import { type RateLimit, RateLimits } from '../platform/rate-limits';
import { EntryService } from '../profiles/entries.service';
import { resembles } from '../profiles/entry-identity';
import { MemberService } from '../profiles/members.service';
import { readInWorker } from './read-in-worker';

const READS: RateLimit = { name: 'cv-imports', times: 60, perSeconds: 3600 };

@Injectable()
export class CvImportService {
  constructor(
    private readonly members: MemberService,
    private readonly entries: EntryService,
    private readonly limits: RateLimits,
  ) {}

  async preview(userId: string, file: ReceivedFile): Promise<ProfilePreview> {
    await this.limits.spend(READS, userId);
    const read = await readInWorker(file);
    const existing = await this.entries.ofMember(userId);
    const entries = read.entries.map((entry) => ({
      ...entry,
      foundInFieldId: existing.find((own) => resembles(own, entry))?.fieldId ?? null,
    }));
    return { ...read, entries };
  }

  async save(
    userId: string,
    { details, entries }: ReviewedImport,
  ): Promise<{ created: number; skipped: number }> {
    await this.members.update(userId, details);
    let created = 0;
    for (const fieldId of new Set(entries.map((entry) => entry.fieldId))) {
      const chosen = entries.filter((entry) => entry.fieldId === fieldId);
      created += (await this.entries.addMissing(userId, fieldId, chosen)).length;
    }
    return { created, skipped: entries.length - created };
  }
}
