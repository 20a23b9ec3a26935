import type { SortedEntry } from '@rung/shared/cvs';
import type { Skill } from '../vocabulary/release';
import { nearness, type Vocabulary } from '../vocabulary/vocabulary';

const LEAST_TITLE_NEARNESS = 0.2;

/** General skills, such as languages, say nothing of a field. */
const isTelling = (skill: Skill | undefined): skill is Skill =>
  skill !== undefined && skill.sector !== 'general';

function skillsShown(vocabulary: Vocabulary, { title, description = '' }: SortedEntry): Skill[] {
  const mentions = vocabulary.mentions.inProse(`${title}. ${description}`);
  return [vocabulary.skills.meantBy(title), ...mentions.map(({ skill }) => skill)].filter(isTelling);
}

/**
 * For each entry, the ids of the fields that are near its title or the skills that it shows; failing that, of
 * those in its sector; failing that, of all. A qualification counts in any application, so it goes to all.
 */
export function sortEntries(
  vocabulary: Vocabulary,
  fields: { id: string; name: string }[],
  entries: SortedEntry[],
): string[][] {
  const homes = fields.map(({ id, name }) => {
    const title = vocabulary.title(name);
    const skills = [name, ...title.typicalSkills].map((skill) => vocabulary.skills.named(skill));
    return { id, title, skills: skills.filter(isTelling) };
  });
  return entries.map((entry) => {
    const shown = skillsShown(vocabulary, entry);
    const topics = [entry.title, ...shown.map(({ name }) => name)].map((text) => vocabulary.title(text));
    const share = (skills: Skill[], trait: 'group' | 'sector'): boolean =>
      skills.some((usual) => shown.some((skill) => skill[trait] === usual[trait]));
    const near = homes.filter(
      (home) =>
        topics.some((topic) => nearness(home.title, topic) >= LEAST_TITLE_NEARNESS) ||
        share(home.skills, 'group'),
    );
    const fitting = near.length > 0 ? near : homes.filter((home) => share(home.skills, 'sector'));
    return (fitting.length === 0 || entry.kind === 'qualification' ? homes : fitting).map(({ id }) => id);
  });
}
