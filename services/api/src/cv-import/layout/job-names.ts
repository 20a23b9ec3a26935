import { namesOrganization, namesRole, titleScore } from './cues';
import { commaParts, DASH, phrasesOf, withoutTown } from './phrases';

interface JobNames {
  title: string;
  organization?: string;
}

const LABEL = /^(job title|title|position|role|company|employer|organi[sz]ation|dates?|period):\s*/i;

function mostLikeTitle(texts: string[]): number {
  const scores = texts.map(titleScore);
  return scores.indexOf(Math.max(...scores));
}

/** Splits "Engineer – Acme", "Engineer at Acme" or "Engineer, Acme", in either order. */
function splitPhrase(phrase: string): JobNames {
  const pieces = [phrase.split(/ (?:at|@) /), phrase.split(DASH), commaParts(phrase)].find(
    ({ length }) => length > 1,
  );
  if (!pieces) return { title: phrase };
  const at = mostLikeTitle(pieces);
  const others = pieces.filter(
    (piece, place) => place !== at && (!namesRole(piece) || titleScore(piece) < 3),
  );
  const organization = others.findLast(namesOrganization) ?? others[0];
  if (!organization) return { title: phrase };
  const employerAt = pieces.indexOf(organization);
  // What stands between a title and its employer, such as a team, is part of the title.
  const title =
    employerAt > at
      ? phrase.slice(0, phrase.lastIndexOf(organization)).replace(/(,|\s[-–@]|\s?—|\sat)\s*$/, '')
      : pieces[at];
  return { title: title ?? phrase, organization };
}

function namesAmong(rows: string[][]): JobNames | undefined {
  const phrases = rows.flatMap((row, line) => row.map((text, place) => ({ text, line, place })));
  const title = phrases[mostLikeTitle(phrases.map(({ text }) => text))];
  if (!title) return undefined;
  const others = phrases.filter((phrase) => phrase !== title);
  const employer =
    others.find(({ line, place }) => line !== title.line && place === 0 && rows[title.line]?.length === 1) ??
    others.find(({ text }) => namesOrganization(text)) ??
    others.find(({ place }) => place === 0) ??
    others[0];
  const within = splitPhrase(title.text);
  // A lone word beside "Nurse, City Hospital" is more likely its town than the employer.
  const namedWithin =
    within.organization &&
    employer &&
    !namesOrganization(employer.text) &&
    (/ (at|@) /.test(title.text) ||
      (employer.line === title.line &&
        employer.place > title.place &&
        namesOrganization(within.organization)));
  return employer && !namedWithin ? { title: title.text, organization: employer.text } : within;
}

/** The title and the employer among the lines that head a job, in whatever order they come. */
export function jobNames(lines: string[]): JobNames | undefined {
  const read = (keepFirst: boolean): JobNames | undefined =>
    namesAmong(lines.map((line) => phrasesOf(line.replace(LABEL, ''), { keepFirst })));
  const names = read(false);
  return names?.organization ? { ...names, organization: withoutTown(names.organization) } : read(true);
}
