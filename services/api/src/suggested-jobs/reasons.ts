import { RELATED_ROLE, SAME_ROLE } from '../matching/compare';
import type { Topic } from '../matching/demand';
import { nearness } from '../vocabulary/vocabulary';

/** Something that a member is about, with the words that introduce it: "your field". */
export interface OwnTopic extends Topic {
  source: string;
  strand: number;
}

const SKILLS_NAMED = 2;

/** Why a vacancy is suggested: "Matches your field Nursing · Asks for Triage". */
export function reasonFor(own: OwnTopic[], listed: Topic[], sharedSkills: string[]): string {
  const pairs = own.flatMap((topic) =>
    listed.map(({ title }) => ({ topic, near: nearness(topic.title, title) })),
  );
  const [best] = pairs.sort((a, b) => b.near * b.topic.weight - a.near * a.topic.weight);
  const named = sharedSkills.filter((name) => name.toLowerCase() !== best?.topic.text.toLowerCase());
  const skills = named.length > 0 && `Asks for ${named.slice(0, SKILLS_NAMED).join(' and ')}`;
  if (!best || (skills && best.near < RELATED_ROLE)) return `${skills}, which you have`;
  const tie =
    best.near >= SAME_ROLE ? 'Matches' : best.near >= RELATED_ROLE ? 'Close to' : 'Loosely related to';
  return [`${tie} ${best.topic.source} ${best.topic.text}`, skills].filter(Boolean).join(' · ');
}
