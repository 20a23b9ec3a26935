import { TZDate } from '@date-fns/tz';
import { Injectable } from '@nestjs/common';
import { type ImportRemark, type TrackerImport, type TrackerImportQuery } from '@rung/shared/opportunities';
import { min } from 'date-fns';
import { type NewOutsideJob, OutsideJobService } from '../opportunities/outside-jobs.service';
import { now } from '../platform/clock';
import { newId } from '../platform/database/columns';
import { Database } from '../platform/database/database';
import { openTrackerFile, type TrackerTable } from './open-tracker-file';
import { type FileJob, RowReader } from './row-reader';
import { KnownJobs } from './same-job';
import { stageKey, stageReader } from './stage-names';
import { TrackerFileQueries } from './tracker-files.queries';
import { writeTracker } from './write-tracker';

const SAMPLE_SIZE = 5;
const MAX_STAGES = 50;

/** A file gives only the day, and noon there keeps it that day for the member. */
function noonOn(day: string, timeZone: string): Date {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  return min([new Date(new TZDate(year, month - 1, date, 12, timeZone).getTime()), now()]);
}

function asRecord(
  { appliedOn, savedOn, ...job }: FileJob,
  timeZone: string,
): NewOutsideJob & Pick<FileJob, 'records'> & { id: string } {
  const appliedAt = appliedOn ? noonOn(appliedOn, timeZone) : null;
  const createdAt = savedOn === appliedOn ? (appliedAt ?? now()) : noonOn(savedOn ?? '', timeZone);
  return { ...job, id: newId(), appliedAt, createdAt, movedAt: appliedAt ?? createdAt };
}

function stagesIn(sources: TrackerTable[], stageOf: ReturnType<typeof stageReader>): TrackerImport['stages'] {
  const stages = new Map<string, TrackerImport['stages'][number]>();
  for (const { table } of sources) {
    for (const name of table.rows.flatMap((row) => table.value(row, 'status')?.slice(0, 200) ?? [])) {
      const seen = stages.get(stageKey(name)) ?? { name, rows: 0, stage: stageOf(name) };
      stages.set(stageKey(name), { ...seen, rows: seen.rows + 1 });
    }
  }
  return [...stages.values()].sort((a, b) => b.rows - a.rows).slice(0, MAX_STAGES);
}

@Injectable()
export class TrackerFileService {
  constructor(
    private readonly db: Database,
    private readonly queries: TrackerFileQueries,
    private readonly outsideJobs: OutsideJobService,
  ) {}

  async import(userId: string, path: string, query: TrackerImportQuery): Promise<TrackerImport> {
    const stageOf = stageReader(query.stage);
    const sources = (await openTrackerFile(path, query)).map((source) => ({
      ...source,
      reader: new RowReader(source, stageOf),
    }));
    if (!query.preview) for (const { table } of sources) table.refuseIfUnsettled();
    const rows = sources.flatMap(({ table, reader, file }) =>
      table.rows.map((row) => ({ row: row.number, file, outcome: reader.read(row) })),
    );

    // Two imports of one file at once would otherwise each find its jobs new.
    await this.db.lock(`tracker import ${userId}`);
    const known = new KnownJobs();
    for (const job of await this.queries.tracked(userId, query.timeZone)) known.admit(job, null);

    const jobs: FileJob[] = [];
    const problems: ImportRemark[] = [];
    const warnings: ImportRemark[] = [];
    const isOwnExport = sources.every(({ reader }) => reader.isOwnExport);
    for (const { outcome, ...place } of rows) {
      if ('cause' in outcome) {
        problems.push({ ...place, ...outcome });
        continue;
      }
      const { job, unread } = outcome;
      const twin = known.admit(job, place.row);
      // Jobs that look alike in our own export were kept apart on purpose.
      if (twin && !(isOwnExport && twin.row !== null)) {
        const where = twin.row === null ? 'is already in your list' : 'is in this file twice';
        problems.push({ ...place, cause: `${job.title} at ${job.organization} ${where}.` });
        continue;
      }
      jobs.push(job);
      warnings.push(...unread.map((cell) => ({ ...place, cause: cell.slice(0, 200) })));
    }
    if (!query.preview) {
      const added = jobs.map((job) => asRecord(job, query.timeZone));
      await this.outsideJobs.addAll(userId, added);
      await this.queries.addRecords(added);
    }

    return {
      created: jobs.length,
      skipped: problems.length,
      problems,
      warnings,
      layout: sources.find(({ file }) => file === null)?.table.layout ?? null,
      stages: stagesIn(sources, stageOf),
      sample: jobs.slice(0, SAMPLE_SIZE),
    };
  }

  async export(userId: string, timeZone: string): Promise<string> {
    return writeTracker(await this.queries.everything(userId, timeZone), timeZone);
  }
}
