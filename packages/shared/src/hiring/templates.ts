import { z } from 'zod';
import { type Decision, DECISIONS } from '../applications';
import { line, prose } from '../core';

export const MAX_TEAM_TEMPLATES = 30;
export const MAX_DECISION_MESSAGE = 2000;

const PLACEHOLDERS = ['name', 'job', 'organization'] as const;
export type TemplateValues = Record<(typeof PLACEHOLDERS)[number], string>;
const PLACEHOLDER = /\{([^{}\n]{1,40})\}/g;

export const PLACEHOLDER_HINT = '{name}, {job} and {organization} are filled in for each person.';

function isPlaceholder(word: string | undefined): word is keyof TemplateValues {
  return PLACEHOLDERS.some((known) => known === word);
}

export function fillTemplate(template: string, values: TemplateValues): string {
  return template.replace(PLACEHOLDER, (written, word: string) =>
    isPlaceholder(word) ? values[word] : written,
  );
}

/** A mistyped placeholder is refused, since it would go out as it stands to everyone chosen. */
export const messageTemplate = prose(1, MAX_DECISION_MESSAGE).refine(
  (text) => Array.from(text.matchAll(PLACEHOLDER)).every(([, word]) => isPlaceholder(word)),
  { error: `Only ${PLACEHOLDER_HINT}` },
);

export interface MessageTemplate {
  label: string;
  text: string;
}

export const ROLE_FILLED: MessageTemplate = {
  label: 'Role filled',
  text: 'Dear {name},\n\nThank you for applying for {job} at {organization}. The role has now been filled. We are grateful for the time you gave us.',
};

export const MESSAGE_TEMPLATES: Record<Decision, readonly [MessageTemplate, ...MessageTemplate[]]> = {
  rejected: [
    {
      label: 'Not this time',
      text: 'Dear {name},\n\nThank you for applying for {job} at {organization}. We are going ahead with people whose experience is closer to what the role needs. We wish you well in your search.',
    },
    ROLE_FILLED,
    {
      label: 'Apply again',
      text: 'Dear {name},\n\nThank you for applying for {job}. We are not going ahead this time, but we liked what we read, and hope that you will apply to {organization} again.',
    },
  ],
  shortlisted: [
    {
      label: 'Next steps',
      text: 'Dear {name},\n\nThank you for applying for {job} at {organization}. We would like to take your application further, and will send you interview times shortly.',
    },
  ],
  hired: [
    {
      label: 'Welcome',
      text: 'Dear {name},\n\nWelcome to {organization}! We are delighted that you are joining us as {job}, and will be in touch about your first day.',
    },
  ],
};

export const teamTemplateInput = z.object({
  decision: z.enum(DECISIONS),
  label: line(1, 40),
  text: messageTemplate,
});
export type TeamTemplateInput = z.output<typeof teamTemplateInput>;

/** A template that an organization's admins share. */
export const teamTemplate = z.object({
  id: z.string(),
  decision: z.enum(DECISIONS),
  label: z.string(),
  text: z.string(),
});
