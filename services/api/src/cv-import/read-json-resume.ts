import { z } from 'zod';
import { wrongFile } from '../platform/http/refusals';
import { decodeText } from '../tables/decode-text';
import { damagedFile, type FoundEntry, type FoundProfile, unreadable } from './found-profile';
import { settleDates } from './settle-dates';

// Nothing in the format is required, and a part of the wrong type costs only itself.
const text = z.union([z.string(), z.number().transform(String)]).catch('');
const texts = z.array(text).catch([]);

function listOf<Shape extends z.ZodRawShape>(shape: Shape): z.ZodType<z.output<z.ZodObject<Shape>>[]> {
  const item = z.object(shape);
  return z
    .array(z.unknown())
    .catch([])
    .transform((items) =>
      items.map((each) => item.safeParse(each)).flatMap((read) => (read.success ? [read.data] : [])),
    );
}

/** Our own export adds these wherever the schema has no place for them. */
const span = { startDate: text, endDate: text, summary: text };

const resume = z.object({
  basics: z
    .object({
      name: text,
      label: text,
      email: text,
      phone: text,
      summary: text,
      location: z.object({ city: text, region: text }).optional().catch(undefined),
    })
    .optional()
    .catch(undefined),
  work: listOf({ ...span, position: text, name: text, company: text, highlights: texts }),
  skills: listOf({ ...span, name: text, organization: text, keywords: texts }),
  awards: listOf({ ...span, title: text, awarder: text, date: text }),
  education: listOf({ ...span, institution: text, studyType: text, area: text }),
  certificates: listOf({ ...span, name: text, issuer: text, date: text }),
});

const OTHER_SECTIONS = ['volunteer', 'projects', 'publications', 'languages', 'interests', 'references'];

function parseJson(bytes: Uint8Array): Record<string, unknown> {
  const json = decodeText(bytes);
  try {
    return z.looseObject({}).parse(JSON.parse(json));
  } catch (error) {
    const position = Number(/at position (\d+)/.exec(String(error))?.[1] ?? json.length);
    if (position >= json.length) throw damagedFile();
    const line = json.slice(0, position).split('\n').length;
    throw unreadable(
      'cv_damaged',
      `This JSON has a mistake at line ${line}, such as a stray comma or a comment.`,
    );
  }
}

function entryOf(
  kind: FoundEntry['kind'],
  title: string,
  organization: string,
  item: { date?: string; startDate?: string; endDate?: string; summary: string; highlights?: string[] },
): FoundEntry {
  const bullets = (item.highlights ?? []).filter(Boolean).map((highlight) => `• ${highlight}`);
  const description = [item.summary, ...bullets].join('\n');
  return {
    kind,
    title,
    organization,
    startDate: item.date || item.startDate,
    endDate: item.endDate,
    description,
  };
}

export function readJsonResume(bytes: Uint8Array): FoundProfile {
  const file = parseJson(bytes);
  const sections = [...Object.keys(resume.shape), ...OTHER_SECTIONS, 'meta', '$schema'];
  const keys = Object.keys(file);
  if (keys.length > 0 && !keys.some((key) => sections.includes(key))) {
    throw wrongFile('This JSON file is not a JSON Resume: it has no basics, work or education.');
  }
  const { basics, work, skills, awards, education, certificates } = resume.parse(file);
  const unread = OTHER_SECTIONS.filter((name) => Array.isArray(file[name]) && file[name].length > 0);
  return settleDates({
    details: {
      displayName: basics?.name,
      headline: basics?.label,
      summary: basics?.summary,
      phone: basics?.phone,
      contactEmail: basics?.email,
      location: [basics?.location?.city, basics?.location?.region].filter(Boolean).join(', '),
    },
    entries: [
      ...work.map((job) => entryOf('experience', job.position, job.name || job.company, job)),
      ...skills.flatMap((skill) => [
        entryOf('skill', skill.name, skill.organization, skill),
        ...skill.keywords.map((title): FoundEntry => ({ kind: 'skill', title })),
      ]),
      ...awards.map((award) => entryOf('achievement', award.title, award.awarder, award)),
      ...education.map((study) => {
        const title = [study.studyType, study.area].filter(Boolean).join(', ');
        return entryOf('qualification', title, study.institution, study);
      }),
      ...certificates.map((each) => entryOf('certificate', each.name, each.issuer, each)),
    ],
    notes: unread.length > 0 ? [`These parts of the file were not read: ${unread.join(', ')}.`] : [],
  });
}
