import type { EntryKind } from '@rung/shared/profiles';
import type { IconName } from '../kit';

interface EntryWords {
  noun: string;
  icon: IconName;
  /** Shown in the editor while a field has none. */
  prompt: string;
  /** The labels of the form. A kind has no input for one that is left out. */
  title: string;
  organization?: string;
  startDate?: string;
  endDate?: string;
  endHint?: string;
  description?: string;
}

export const ENTRY_WORDS: Record<EntryKind, EntryWords> = {
  experience: {
    noun: 'experience',
    icon: 'briefcase-outline',
    prompt: 'Jobs, placements and voluntary work.',
    title: 'Job title',
    organization: 'Organization',
    startDate: 'Start',
    endDate: 'End',
    endHint: 'Leave it empty if you still work here.',
    description: 'What you did',
  },
  skill: {
    noun: 'skill',
    icon: 'flash-outline',
    prompt: 'Tools, methods and languages that you use.',
    title: 'Skill',
  },
  achievement: {
    noun: 'achievement',
    icon: 'trophy-outline',
    prompt: 'Awards and results that you are proud of.',
    title: 'Achievement',
    organization: 'Organization',
    startDate: 'Date',
    description: 'Description',
  },
  qualification: {
    noun: 'qualification',
    icon: 'school-outline',
    prompt: 'Degrees, diplomas and apprenticeships.',
    title: 'Qualification',
    organization: 'School or institution',
    startDate: 'Start',
    endDate: 'End',
    description: 'Description',
  },
  certificate: {
    noun: 'certificate',
    icon: 'ribbon-outline',
    prompt: 'Licences and courses, with an image or PDF if you have one.',
    title: 'Certificate',
    organization: 'Issued by',
    startDate: 'Issued',
    endDate: 'Expires',
    description: 'Description',
  },
};
