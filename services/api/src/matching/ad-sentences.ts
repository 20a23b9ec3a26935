import type { AdDraft } from '@rung/shared/matching';

/** How firmly an ad asks for what a sentence names. */
export type Firmness = 'required' | 'preferred' | 'duty';

export interface AdSentence {
  text: string;
  firmness: Firmness;
}

const SENTENCE_END = /\n|(?<=[a-z)]{2}[.!?])\s|\s[•·]\s?/;
const MAX_HEADING_LENGTH = 50;
const HEADING_START =
  /^(preferred|desir|required|essential|nice.to.have|must.have|bonus points|what (you|we)|about)/i;
const HEADING_END = /(:|requirements|qualifications|responsibilities|duties|benefits|perks|we offer)$/i;

const PREFERRED = /\b(prefer|a plus\b|desir|nice.to.have|bonus points|ideal|advantage|an asset|helpful)/i;
const REQUIRED = /\b(must|require[ds]?|requirements|essential|qualifications|you (will )?need)\b/i;
const DUTIES = /\b(duties|responsibilities|you('ll| will) do|the role)\b/i;
const PERKS = /\b(benefits|perks|we offer|about us|who we are|why (join|work|you should))\b/i;

/** What the employer says of itself, of its terms, or of how other schooling may stand in. */
const NOT_ABOUT_THE_WORK = new RegExp(
  [
    'equal (employment )?opportunity|loan forgiveness|benefits (include|package)|paid (time off|holidays)|we offer',
    String.raw`\b(mission|founded|established in|headquartered)\b`,
    String.raw`\bis (the|one of the) (\S+ )?(largest|oldest|leading|premier)`,
    String.raw`^\W*(the|our) (\S+ ){0,8}(agency|bureau|company|department|division|programs|office) (\S+ ){0,8}(provides|protects|serves|oversees|promotes|works|aims|strives)\b`,
    'be substituted|not acceptable',
  ].join('|'),
  'i',
);

/** "Bureau of Fire Prevention" is a name, and asks for nothing. */
const NAME_OF_A_UNIT =
  /\b(Bureau|Division|Department|Office|Board|School|Ministry|Institute|Center|Centre) (of|for)( ([A-Z][\w-]*|and|&))+/g;
/** Nor is the subject of a degree a skill. It runs until the sentence turns to something else. */
const SUBJECTS_OF_STUDY =
  /\b(degree|baccalaureate|bachelor|master's|diploma|major(ing)? in|(semester|college) credits)\b((?!\b(\S+ (\(\d+\) )?years?|experience|licen[cs]e|knowledge|skills?|proficien\w+|plus)\b)[^;]){0,400}/gi;

function sectionNamed(heading: string): Firmness | 'perks' | undefined {
  if (PERKS.test(heading)) return 'perks';
  if (PREFERRED.test(heading)) return 'preferred';
  if (DUTIES.test(heading)) return 'duty';
  return REQUIRED.test(heading) ? 'required' : undefined;
}

/** A short line that only names what follows: "Nice to have", or "Requirements:". */
function isHeading(text: string): boolean {
  if (text.length > MAX_HEADING_LENGTH || /^[-*•·\d]/.test(text)) return false;
  return HEADING_START.test(text) || HEADING_END.test(text);
}

function sentencesIn(whole: string, opening: Firmness): AdSentence[] {
  let section: Firmness | 'perks' = opening;
  return whole.split(SENTENCE_END).flatMap((piece): AdSentence[] => {
    const text = piece.trim();
    if (isHeading(text)) section = sectionNamed(text) ?? (section === 'perks' ? opening : section);
    if (text === '' || section === 'perks' || NOT_ABOUT_THE_WORK.test(text)) return [];
    const firmness = PREFERRED.test(text)
      ? 'preferred'
      : section === 'duty' && REQUIRED.test(text)
        ? 'required'
        : section;
    return [{ text: withoutNames(text).replace(SUBJECTS_OF_STUDY, ';'), firmness }];
  });
}

function withoutNames(text: string): string {
  return text.replace(NAME_OF_A_UNIT, ';');
}

/** The sentences of an ad that say what the work is or what it takes. */
export function adSentences({ title, requirements = '', description = '' }: AdDraft): AdSentence[] {
  return [
    { text: withoutNames(title), firmness: 'required' },
    ...sentencesIn(requirements, 'required'),
    ...sentencesIn(description, 'duty'),
  ];
}
