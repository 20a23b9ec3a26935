import { Injectable, type OnModuleInit } from '@nestjs/common';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { readBuiltIn } from './built-in';
import type { Release } from './release';
import { Vocabulary } from './vocabulary';
import { vocabularyReleases } from './vocabulary.tables';

@Injectable()
export class VocabularyService implements OnModuleInit {
  private imports = '[]';
  private imported: Release[] = [];
  private built: Vocabulary | undefined;

  constructor(private readonly db: Database) {}

  /** Built at its first use, which most commands never reach. */
  get current(): Vocabulary {
    this.built ??= new Vocabulary(readBuiltIn(), this.imported.splice(0));
    return this.built;
  }

  onModuleInit(): Promise<void> {
    return this.refresh();
  }

  /** Picks up what any node has imported since the last look. */
  async refresh(): Promise<void> {
    const { source, importedAt } = vocabularyReleases;
    const imports = JSON.stringify(
      await this.db.orm.select({ importedAt }).from(vocabularyReleases).orderBy(source),
    );
    if (imports === this.imports) return;
    const rows = await this.db.orm.select().from(vocabularyReleases).orderBy(source);
    [this.imports, this.imported, this.built] = [imports, rows.map(({ content }) => content), undefined];
  }

  async add(releases: Release[]): Promise<void> {
    for (const content of releases) {
      const row = { source: content.source, content, importedAt: now() };
      await this.db.orm
        .insert(vocabularyReleases)
        .values(row)
        .onConflictDoUpdate({ target: vocabularyReleases.source, set: row });
    }
    await this.refresh();
  }
}
