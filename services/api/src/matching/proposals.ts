import type { AdDraft, Proposal } from '@rung/shared/matching';
import type { Skill } from '../vocabulary/release';
import type { Vocabulary } from '../vocabulary/vocabulary';
import { type AdSentence, adSentences, type Firmness } from './ad-sentences';

const MOST_PROPOSED = { must: 6, nice: 8 };
const WEIGHTS: Record<Firmness, number> = { required: 2, preferred: 1.5, duty: 1 };
/** "Good communication" is in every ad, and sorts nobody. */
const GENERAL_WEIGHT = 0.25;
/** In "experience in A, B, C or D", no one of them is required. */
const ALTERNATIVES =
  /\b(one|any) (or more )?of the following|\bsuch as\b|,[^,;]{0,60},[^;]{0,200}?\b(and\/)?or\b/i;

const NUMBERS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(' ');
const YEARS_OF_EXPERIENCE = new RegExp(
  String.raw`(?<!\b(?:last|past|within|first|up to|for) )(?<![\d.–-])\b(\d{1,2}(?:\.5)?|${NUMBERS.join('|')})( and (?:one.|a )half)?` +
    String.raw`(?: ?\(\d+\))?(?:\+| or more| ?(?:-|–|to) ?\w+)? (?:years?|yrs)\b(?! of age| old| high school)[^.;]{0,80}?\bexperience`,
  'i',
);

export interface AskedSkill {
  skill: Skill;
  /** As the ad names it. */
  name: string;
  required: boolean;
  weight: number;
  /** Only ever met as one everyday word, which may have had another sense. */
  doubtful: boolean;
}

function skillsIn(vocabulary: Vocabulary, title: string, sentences: AdSentence[]): AskedSkill[] {
  const found = new Map<Skill, AskedSkill>();
  for (const { text, firmness } of sentences) {
    for (const { skill, name, capitalised } of vocabulary.mentions.inProse(text)) {
      const asked = found.get(skill) ?? { skill, name, required: false, weight: 0, doubtful: true };
      const general = skill.sector === 'general';
      asked.weight += WEIGHTS[firmness] * (general ? GENERAL_WEIGHT : 1);
      asked.required ||= firmness === 'required' && !general && !ALTERNATIVES.test(text);
      asked.doubtful &&= !capitalised && !general && !name.includes(' ');
      found.set(skill, asked);
    }
  }
  const all = [...found.values()];
  const typical = vocabulary
    .title(title)
    .typicalSkills.flatMap((name) => vocabulary.skills.named(name) ?? []);
  const ofTheTrade = (skill: Skill): boolean => typical.some(({ sector }) => sector === skill.sector);
  const hasCompany = (skill: Skill): boolean =>
    all.some((other) => other.skill !== skill && other.skill.sector === skill.sector);
  // "Bridge rehabilitation" in an engineer's ad is not a therapy.
  return all
    .filter(
      ({ skill, doubtful }) => !doubtful || typical.length === 0 || ofTheTrade(skill) || hasCompany(skill),
    )
    .map((asked) => (ofTheTrade(asked.skill) ? { ...asked, weight: asked.weight * 2 } : asked))
    .sort((a, b) => b.weight - a.weight);
}

/** The skills that an ad asks for, the most telling first. */
export function skillsAskedFor(vocabulary: Vocabulary, ad: AdDraft): AskedSkill[] {
  return skillsIn(vocabulary, ad.title, adSentences(ad));
}

/** The first length of experience that is asked for. Those after it tend to be other ways to qualify. */
function yearsAskedFor(sentences: AdSentence[]): number | null {
  for (const { text, firmness } of sentences) {
    const [, number, half] = (firmness !== 'preferred' && YEARS_OF_EXPERIENCE.exec(text)) || [];
    if (!number) continue;
    const years = Number(number) || NUMBERS.indexOf(number.toLowerCase());
    if (years > 0 && years <= 20) return years + (half ? 0.5 : 0);
  }
  return null;
}

export function propose(vocabulary: Vocabulary, ad: AdDraft): Proposal {
  const sentences = adSentences(ad);
  const asked = skillsIn(vocabulary, ad.title, sentences);
  const must = asked.filter(({ required }) => required).slice(0, MOST_PROPOSED.must);
  const nice = asked.filter((each) => !must.includes(each)).slice(0, MOST_PROPOSED.nice);
  const names = (skills: AskedSkill[]): string[] => skills.map(({ skill }) => skill.name);
  return {
    mustHave: names(must),
    niceToHave: names(nice),
    minYears: yearsAskedFor(sentences),
    typical: vocabulary.title(ad.title).typicalSkills.filter((name) => !names(asked).includes(name)),
  };
}
