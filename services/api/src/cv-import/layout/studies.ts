import type { FoundEntry } from '../found-profile';
import { namesDegree, namesSchool } from './cues';
import { findDates, type FoundDates, withoutDates } from './dates';
import { describe, isProse, type Line, textOf } from './line';
import { commaParts, DASH, phrasesOf } from './phrases';

const REMARK =
  /\b(c?gpa|cum laude|dean['’]?s list|coursework|courses|modules|thesis|dissertation|minor|grade|advisor|activities|first class|percentage|scholarship)\b|^(honou?rs|distinction|merit|2:[12])\b/i;

interface Facts {
  degree?: string;
  school?: string;
  /** A name that says by itself neither which it is, such as "Caltech". */
  unknown?: string;
  dates?: FoundDates;
}

type Study = Omit<Facts, 'unknown'> & { remarks: Line[] };

/** Splits "B.S. in Physics, State University" in two, in either order. */
function splitDegreeFromSchool(phrase: string): string[] {
  for (const pieces of [phrase.split(DASH), phrase.split(/ (?:at|from) /), commaParts(phrase)]) {
    const degreeAt = pieces.findIndex((piece) => namesDegree(piece));
    const schoolAt = pieces.findIndex((piece, at) => at !== degreeAt && namesSchool(piece));
    if (degreeAt < 0 || schoolAt < 0) continue;
    const cut = phrase.lastIndexOf(pieces[Math.max(degreeAt, schoolAt)] ?? '');
    return [phrase.slice(0, cut).replace(/(,|\s?[-–—]|\sat|\sfrom)\s*$/, ''), phrase.slice(cut)];
  }
  return [phrase];
}

function withoutRemarks(phrase: string): string {
  const parts = commaParts(phrase.replace(/ \([^)]*gpa[^)]*\)/i, ''));
  const remarkAt = parts.findIndex((part) => REMARK.test(part) && !namesDegree(part) && !namesSchool(part));
  return (remarkAt < 0 ? parts : parts.slice(0, remarkAt)).join(', ');
}

function factsOf(line: Line): Facts {
  const text = textOf(line);
  const dates = findDates(text);
  const phrases = phrasesOf(withoutDates(text, dates), { keepFirst: !namesSchool(text) })
    .flatMap(splitDegreeFromSchool)
    .map(withoutRemarks)
    .filter(Boolean);
  if (phrases.length === 0) return REMARK.test(text) && dates?.before ? {} : { dates };
  const degree = phrases.find(
    (phrase) =>
      namesDegree(phrase) &&
      (!namesSchool(phrase) || phrases.some((other) => other !== phrase && namesSchool(other))),
  );
  const school = phrases.find((phrase) => phrase !== degree && namesSchool(phrase));
  const sentence = isProse(phrases[0]?.split(DASH)[0] ?? '') && !namesDegree(text.split(' ')[0] ?? '');
  if (
    sentence ||
    (line.bullet && !degree && !school) ||
    (REMARK.test(text.split(/[:,]/)[0] ?? '') && !degree && !school)
  )
    return {};
  const unknown = phrases.find((phrase) => phrase !== degree && phrase !== school);
  return { degree, school, unknown, dates };
}

function isComplete(study: Study | undefined): boolean {
  return Boolean(study?.degree && study.school);
}

/** Gives a name of unknown kind the place that is open for it. */
function settled({ unknown, ...facts }: Facts, study: Study | undefined, next: Facts | undefined): Facts {
  if (!unknown) return facts;
  if (facts.degree)
    return {
      ...facts,
      school:
        facts.school ??
        (next?.school && !next.degree ? undefined : study?.school && !study.degree ? undefined : unknown),
    };
  if (facts.school) return facts;
  if (study && !isComplete(study) && (study.degree ?? study.school) && !(facts.dates && study.dates)) {
    return { ...facts, [study.degree ? 'school' : 'degree']: unknown };
  }
  if (next?.degree && !next.school) return { ...facts, school: unknown };
  return facts.dates || (next?.school && !next.degree && !study?.school) ? { ...facts, degree: unknown } : {};
}

/** With no school anywhere else, "BSc Physics, MIT" names one after its last comma or dash. */
function entryOf({ degree, school, dates, remarks }: Study): FoundEntry {
  const cut = school ? undefined : /^(.{6,})(?:, | [-–—] )(.+)$/.exec(degree ?? '');
  return {
    kind: 'qualification',
    title: cut?.[1] ?? degree,
    organization: cut?.[2] ?? school,
    startDate: dates?.isRange ? dates.start : undefined,
    endDate: dates?.isRange ? dates.end : dates?.start,
    description: describe(remarks),
  };
}

/** Each study has a degree, a school and dates, in any order. A second of any of them begins the next study. */
export function readStudies(lines: Line[]): FoundEntry[] {
  const all = lines.map(factsOf);
  const schoolLeads =
    all.find(({ degree, school, unknown }) => degree ?? school ?? unknown)?.degree === undefined;
  const studies: Study[] = [];
  for (const [at, line] of lines.entries()) {
    const study = studies.at(-1);
    const { degree, school, dates } = settled(all[at] ?? {}, study, all[at + 1]);
    if (!degree && !school && !dates) {
      if (phrasesOf(textOf(line)).length > 0) study?.remarks.push(line);
    } else if (
      !study ||
      (degree && study.degree) ||
      (school && study.school) ||
      (dates && study.dates && (isComplete(study) || !(degree ?? school)))
    ) {
      const sameSchool = schoolLeads && degree && !school ? study : undefined;
      studies.push({
        degree,
        school: school ?? sameSchool?.school,
        dates: dates ?? sameSchool?.dates,
        remarks: [],
      });
    } else {
      Object.assign(study, {
        degree: degree ?? study.degree,
        school: school ?? study.school,
        dates: dates ?? study.dates,
      });
    }
  }
  return studies.map(entryOf);
}
