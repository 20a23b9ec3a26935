import { Injectable } from '@nestjs/common';
import { MAX_FIELDS } from '@rung/shared/profiles';
import { againstRule, found, invalid } from '../platform/http/refusals';
import { FieldQueries } from './fields.queries';
import { MemberQueries } from './members.queries';
import { ProfileHooks } from './profile-hooks';
import type { FieldRow } from './profiles.tables';
import { nextPlace } from './reordering';

function hasName(fields: FieldRow[], name: string): boolean {
  return fields.some((field) => field.name.localeCompare(name, 'en', { sensitivity: 'accent' }) === 0);
}

function refuseRepeat(fields: FieldRow[], name: string): void {
  if (hasName(fields, name))
    throw againstRule('field_exists', 'You already have a field with this name.', 'name');
}

function fieldAmong(fields: FieldRow[], id: string): FieldRow {
  return found(
    fields.find((field) => field.id === id),
    'professional field',
  );
}

@Injectable()
export class FieldService {
  constructor(
    private readonly queries: FieldQueries,
    private readonly members: MemberQueries,
    private readonly hooks: ProfileHooks,
  ) {}

  of(userId: string): Promise<FieldRow[]> {
    return this.queries.of(userId);
  }

  async owned(userId: string, id: string): Promise<FieldRow> {
    return fieldAmong(await this.of(userId), id);
  }

  /** Runs an edit to a member's fields or entries. Edits take turns, and `changed` follows each. */
  async editing<T>(userId: string, edit: (fields: FieldRow[]) => Promise<T>): Promise<T> {
    await this.members.lock(userId);
    const result = await edit(await this.of(userId));
    await this.hooks.changed.run({ userId });
    return result;
  }

  add(userId: string, name: string): Promise<FieldRow> {
    return this.editing(userId, (fields) => {
      refuseRepeat(fields, name);
      return this.append(userId, fields, name);
    });
  }

  addMissing(userId: string, names: string[]): Promise<void> {
    return this.editing(userId, async (fields) => {
      for (const name of names)
        if (!hasName(fields, name)) fields.push(await this.append(userId, fields, name));
    });
  }

  rename(userId: string, id: string, name: string): Promise<FieldRow> {
    return this.editing(userId, (fields) => {
      const renamed = fieldAmong(fields, id);
      refuseRepeat(
        fields.filter((field) => field !== renamed),
        name,
      );
      return this.queries.rename(id, name);
    });
  }

  reorder(userId: string, ids: string[]): Promise<void> {
    return this.editing(userId, () => this.queries.reorder(userId, ids));
  }

  remove(userId: string, id: string, moveTo?: string): Promise<void> {
    return this.editing(userId, async (fields) => {
      const removed = fieldAmong(fields, id);
      const others = fields.filter((field) => field !== removed);
      if (others.length === 0) throw againstRule('last_field', 'Your profile needs at least one field.');
      const heir = moveTo ? others.find((field) => field.id === moveTo) : others[0];
      if (!heir) throw invalid('moveTo', 'Choose another of your fields.');
      await this.hooks.fieldEnding.run({ userId, fieldId: id, heirId: heir.id });
      await this.queries.remove(id);
    });
  }

  private append(userId: string, fields: FieldRow[], name: string): Promise<FieldRow> {
    if (fields.length >= MAX_FIELDS) {
      throw againstRule('too_many_fields', `A profile holds up to ${MAX_FIELDS} fields.`, 'name');
    }
    return this.queries.insert({ userId, name, order: nextPlace(fields) });
  }
}
