import { Injectable } from '@nestjs/common';
import { entryInput, type EntryInput, MAX_ENTRIES_PER_FIELD } from '@rung/shared/profiles';
import { MediaService } from '../media/media.service';
import { againstRule, found, invalid } from '../platform/http/refusals';
import { EntryQueries } from './entries.queries';
import { identityOf } from './entry-identity';
import { FieldService } from './fields.service';
import { MemberQueries } from './members.queries';
import type { EntryRow } from './profiles.tables';
import { nextPlace } from './reordering';

const BLANK_ENTRY = {
  organization: null,
  orgId: null,
  startDate: null,
  endDate: null,
  description: null,
  fileUrl: null,
};

@Injectable()
export class EntryService {
  constructor(
    private readonly queries: EntryQueries,
    private readonly fields: FieldService,
    private readonly members: MemberQueries,
    private readonly media: MediaService,
  ) {
    // A certificate's file is part of the profile, which every member may read.
    media.allowReading((url) => queries.showsFile(url));
  }

  ofMember(userId: string): Promise<EntryRow[]> {
    return this.queries.ofMember(userId);
  }

  ofField(fieldId: string): Promise<EntryRow[]> {
    return this.queries.ofField(fieldId);
  }

  /** Adds one or more entries at the end of a field. */
  add(userId: string, fieldId: string, inputs: EntryInput[]): Promise<EntryRow[]> {
    return this.fields.editing(userId, async () => {
      await this.fields.owned(userId, fieldId);
      for (const input of inputs) await this.checkFile(userId, input);
      const existing = await this.ofField(fieldId);
      if (existing.length + inputs.length > MAX_ENTRIES_PER_FIELD) {
        throw againstRule('too_many_entries', `A field holds up to ${MAX_ENTRIES_PER_FIELD} entries.`);
      }
      const first = nextPlace(existing);
      return this.queries.insert(
        inputs.map((input, index) => ({ ...input, userId, fieldId, order: first + index })),
      );
    });
  }

  /** As `add`, leaving out what the field already has. */
  async addMissing(userId: string, fieldId: string, inputs: EntryInput[]): Promise<EntryRow[]> {
    await this.members.lock(userId);
    await this.fields.owned(userId, fieldId);
    const seen = new Set((await this.ofField(fieldId)).map(identityOf));
    const missing = inputs.filter((input) => !seen.has(identityOf(input)) && seen.add(identityOf(input)));
    return missing.length > 0 ? this.add(userId, fieldId, missing) : [];
  }

  async copy(userId: string, id: string, fieldId: string): Promise<EntryRow> {
    const original = found(
      (await this.ofMember(userId)).find((entry) => entry.id === id),
      'entry',
    );
    const [copy] = await this.addMissing(userId, fieldId, [entryInput.parse(original)]);
    if (!copy) throw againstRule('entry_exists', 'That field already has this entry.');
    return copy;
  }

  replace(userId: string, id: string, input: EntryInput): Promise<EntryRow> {
    return this.fields.editing(userId, async () => {
      await this.checkFile(userId, input);
      return found(await this.queries.update(userId, id, { ...BLANK_ENTRY, ...input }), 'entry');
    });
  }

  reorder(userId: string, fieldId: string, ids: string[]): Promise<void> {
    return this.fields.editing(userId, async () => {
      await this.fields.owned(userId, fieldId);
      await this.queries.reorder(fieldId, ids);
    });
  }

  remove(userId: string, id: string): Promise<EntryRow> {
    return this.fields.editing(userId, async () => found(await this.queries.remove(userId, id), 'entry'));
  }

  private async checkFile(ownerId: string, { fileUrl: url }: EntryInput): Promise<void> {
    if (!url) return;
    const file = await this.media.owned({
      url,
      ownerId,
      field: 'fileUrl',
      types: ['photo', 'document', 'video'],
    });
    if (file.type !== 'photo' && file.contentType !== 'application/pdf') {
      throw invalid('fileUrl', 'Use an image or a PDF.');
    }
  }
}
