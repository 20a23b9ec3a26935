import { IMPORT_STAGES, type ImportStage } from '@rung/shared/opportunities';
import { words } from '../text';

const USUAL_NAMES: Record<ImportStage, RegExp> = {
  saved:
    /^(saved|wish ?list|bookmark(ed)?|interested|to apply|applying|draft|not applied( yet)?|to do|prospect|considering)$/,
  submitted:
    /^((application )?(applied|submitted|sent)|no (response|reply|answer)|ghosted|pending|waiting|awaiting (response|reply)|followed up)$/,
  viewed: /^((application )?viewed|(in|under) review)$/,
  shortlisted: /^(short ?listed|assessment|take home( test)?|heard back)$/,
  interviewed:
    /^(((1st|2nd|3rd|first|second|third|final|phone|video|technical|onsite|on site|hr|recruiter) )?(round )?(interview(s|ing|ed)?( \d| scheduled)?|screen(ing)?( call)?)|on ?site|final round)$/,
  offered: /^(offer(s|ed)?( received| made)?|negotiating)$/,
  hired: /^(hired|(offer )?accepted|accepted offer|got the job)$/,
  rejected: /^(reject(ed|ion)|not selected|unsuccessful|not successful|no offer|denied)$/,
  withdrawn: /^(withdrawn|(i )?withdrew|offer declined|declined offer|not interested|no longer interested)$/,
  archived: /^(archived|expired)$/,
};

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
    return chosen.get(key) ?? IMPORT_STAGES.find((stage) => USUAL_NAMES[stage].test(key)) ?? null;
  };
}
