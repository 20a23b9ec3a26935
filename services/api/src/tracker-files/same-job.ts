import type { OpportunityStatus } from '@rung/shared/opportunities';
import { fold } from '../text';

export interface JobIdentity {
  title: string;
  organization: string;
  status: OpportunityStatus;
  location: string | null;
  url: string | null;
  appliedOn: string | null;
  notes: string | null;
}

const TRACKING_PARAMETER =
  /^(utm_.*|ref|ref_?id|referr?er|tracking_?id|trk.*|lipi|ebp|midtoken|midsig|src|source|from|gh_src|lever-(source|origin).*|[gf]b?clid|msclkid|mc_[ce]id|tk|vjs|advn|igshid)$/i;

/** A link without what only says how someone came by it. Any other parameter may be what names the job. */
function linkKey(link: string): string {
  const url = new URL(link);
  const host = url.host.replace(/^www\./, '');
  const linkedInId =
    /(^|\.)linkedin\.com$/.test(host) && /\/jobs\/view\/(?:.*-)?(\d+)/.exec(url.pathname)?.[1];
  if (linkedInId) return `linkedin.com/jobs/view/${linkedInId}`;
  const kept = [...url.searchParams].filter(([name]) => !TRACKING_PARAMETER.test(name));
  const query = kept
    .map((pair) => pair.join('='))
    .sort()
    .join('&');
  // Some job boards put the job in the fragment, as in `#/jobs/12`.
  const fragment = /[\d/]/.test(url.hash) ? url.hash : '';
  return `${host}${url.pathname.replace(/\/+$/, '')}?${query}${fragment}`;
}

const agree = (one: string | null, other: string | null): boolean => !one || !other || one === other;

interface Entry extends JobIdentity {
  link: string | null;
  /** Its row, when it came from the file that is being read. */
  row: number | null;
}

/** Says whether a job is already known. When in doubt, two jobs are different. */
export class KnownJobs {
  private readonly byLink = new Map<string, Entry>();
  private readonly byName = new Map<string, Entry[]>();

  /** Gives the job that this one repeats; failing that, remembers it. `row` is null for a tracked job. */
  admit(job: JobIdentity, row: number | null): Pick<Entry, 'row'> | undefined {
    const link = job.url && linkKey(job.url);
    const entry = { ...job, link, row, location: job.location && fold(job.location) };
    const name = fold(`${job.title}\n${job.organization}`);
    // A link with no number in it may be a careers page that several jobs share.
    const linkName = link && (/[/?].*\d/.test(link) ? link : `${link} ${name}`);
    const namesakes = this.byName.get(name) ?? [];

    const twin =
      row === null
        ? undefined
        : (this.byLink.get(linkName ?? '') ?? namesakes.find((known) => isTwin(known, entry)));
    if (twin) return twin;
    if (linkName) this.byLink.set(linkName, entry);
    namesakes.push(entry);
    this.byName.set(name, namesakes);
    return undefined;
  }
}

/** For two jobs of one title and organization. A tracked one may have moved on since the file was written. */
function isTwin(known: Entry, job: Entry): boolean {
  if (known.link && job.link) return false;
  if (!agree(known.location, job.location) || !agree(known.appliedOn, job.appliedOn)) return false;
  return known.row === null || (known.status === job.status && known.notes === job.notes);
}
