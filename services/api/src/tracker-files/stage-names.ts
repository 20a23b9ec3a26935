import type { ImportStage } from '@rung/shared/opportunities';
import { words } from '../text';

/** The first that a name fits is its meaning, so that "Rejected after interview" is a rejection. */
const USUAL_NAMES: [ImportStage, RegExp][] = [
  ['archived', /\b(archived|expired)\b/],
  [
    'withdrawn',
    /\b(withdr[ae]wn?|offer (declined|rejected)|(declined|rejected) (the )?offer|(not|no longer) interested)\b/,
  ],
  [
    'rejected',
    /\b(reject(ed|ion)?|not (selected|successful|hired|moving forward)|unsuccessful|no offer|denied|filled|rescinded)\b/,
  ],
  ['hired', /\b(hired|offer accepted|accepted (the )?offer|got the job)\b|^accepted$/],
  [
    'saved',
    /\b(wish ?list|bookmark(ed)?|to apply|not (yet )?applied)\b|^(saved|interested|applying|draft|to do|prospect|considering)$/,
  ],
  ['offered', /\b(?<!(for|awaiting) (an )?)(offer(s|ed)?|negotiating)\b/],
  [
    'interviewed',
    /\b(?<!(no|for|awaiting) (an )?)(interview(s|ing|ed)?|screen(ing)?|round|on ?site|(recruiter|phone|intro|hr) call)\b/,
  ],
  ['shortlisted', /\b(short ?listed|assessment|take home)\b|^heard back$/],
  ['viewed', /\b(?<!not (yet )?)(viewed|(in|under) review)\b/],
  [
    'submitted',
    /\b(?<!not (yet )?)(applied|submitted|sent|no (response|reply|answer)|ghosted|pending|a?waiting|followed up)\b/,
  ],
];

/** Letter case, punctuation and emoji make no difference to a stage. */
export function stageKey(name: string): string {
  return words(name.slice(0, 200)).join(' ') || name;
}

/** Gives what a stage's name means: by the person's `STAGE=NAME` mappings, then by the usual names. */
export function stageReader(mappings: string[]): (name: string) => ImportStage | null {
  const chosen = new Map(
    mappings.map((mapping) => {
      const at = mapping.indexOf('=');
      return [stageKey(mapping.slice(at + 1)), mapping.slice(0, at) as ImportStage];
    }),
  );
  return (name) => {
    const key = stageKey(name);
    return chosen.get(key) ?? USUAL_NAMES.find(([, usual]) => usual.test(key))?.[0] ?? null;
  };
}

/** Whether a name such as "Rejected after interview" says that the job had come that far. */
export function followsInterview(name: string): boolean {
  return /\b(after|post)\b.*\b(interviews?|screen|round|on ?site)\b/.test(stageKey(name));
}
