import { Injectable } from '@nestjs/common';
import type { CvRecord } from '../cvs/cvs.queries';
import { CvService } from '../cvs/cvs.service';
import { MediaService } from '../media/media.service';
import { type RateLimit, RateLimits } from '../platform/rate-limits';
import { EntryService } from '../profiles/entries.service';
import { FieldService } from '../profiles/fields.service';
import { MemberService } from '../profiles/members.service';
import { type CvContent, writeJsonResume } from './json-resume';
import { writePdf } from './write-pdf';

const EXPORTS: RateLimit = { name: 'cv-exports', times: 120, perSeconds: 3600 };

interface ExportedCv {
  name: string;
  content: Buffer;
}

function fileName({ member, fieldName }: CvContent, extension: string): string {
  return `${member.displayName} - ${fieldName} CV.${extension}`.replace(/[/\\]/g, '-');
}

@Injectable()
export class CvExportService {
  constructor(
    private readonly members: MemberService,
    private readonly fields: FieldService,
    private readonly entries: EntryService,
    private readonly media: MediaService,
    private readonly cvs: CvService,
    private readonly limits: RateLimits,
  ) {}

  async pdf(userId: string, fieldId: string): Promise<ExportedCv> {
    const cv = await this.contentOf(userId, fieldId);
    return { name: fileName(cv, 'pdf'), content: await writePdf(cv) };
  }

  async jsonResume(userId: string, fieldId: string): Promise<ExportedCv> {
    const cv = await this.contentOf(userId, fieldId);
    return { name: fileName(cv, 'json'), content: Buffer.from(writeJsonResume(cv)) };
  }

  async keep(userId: string, fieldId: string): Promise<CvRecord> {
    const { name, content } = await this.pdf(userId, fieldId);
    const { url } = await this.media.saveMade(userId, name, content);
    return this.cvs.add(userId, { url });
  }

  private async contentOf(userId: string, fieldId: string): Promise<CvContent> {
    await this.limits.spend(EXPORTS, userId);
    const field = await this.fields.owned(userId, fieldId);
    return {
      member: await this.members.get(userId),
      fieldName: field.name,
      entries: await this.entries.ofField(fieldId),
    };
  }
}
