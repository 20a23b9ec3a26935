import type { SortedEntry } from '@rung/shared/cvs';
import { featuresOfName, featuresOfSkill } from '../matching/skill-features';
import { nearness, type Vocabulary } from '../vocabulary/vocabulary';

const LEAST_TITLE_NEARNESS = 0.2;

function kinOf(vocabulary: Vocabulary, { kind, title, description }: SortedEntry): string[] {
  if (kind === 'skill') return featuresOfName(vocabulary, title).kin;
  const mentions = vocabulary.mentions.inProse(`${title}\n${description ?? ''}`);
  return mentions.flatMap(({ skill }) => featuresOfSkill(skill).kin);
}

/**
 * For each entry, the ids of the fields that its title is near or whose usual skills it shows.
 * One that speaks for no field in particular, such as a language, goes to all.
 */
export function sortEntries(
  vocabulary: Vocabulary,
  fields: { id: string; name: string }[],
  entries: SortedEntry[],
): string[][] {
  const homes = fields.map(({ id, name }) => {
    const title = vocabulary.title(name);
    const kin = [name, ...title.typicalSkills].flatMap((skill) => featuresOfName(vocabulary, skill).kin);
    return { id, title, kin: new Set(kin) };
  });
  return entries.map((entry) => {
    const [title, kin] = [vocabulary.title(entry.title), kinOf(vocabulary, entry)];
    const fitting = homes.filter(
      (home) =>
        nearness(home.title, title) >= LEAST_TITLE_NEARNESS || kin.some((group) => home.kin.has(group)),
    );
    return (fitting.length > 0 ? fitting : homes).map(({ id }) => id);
  });
}
