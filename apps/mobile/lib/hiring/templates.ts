import type { Decision } from '@rung/shared/applications';
import { MESSAGE_TEMPLATES, type MessageTemplate, templateRoutes } from '@rung/shared/hiring';
import { useRead, useWrite, type Write } from '../api';
import { useDraft } from '../drafts';

/** A vacancy, as far as its team's messages need it. */
export interface HiringVacancy {
  id: string;
  orgId: string;
}

/** Only the team's own have an id. */
export type OfferedTemplate = MessageTemplate & { id?: string };

/** Gives a decision's templates: the team's, then the built-in ones that they have not replaced. */
export function useTemplates(orgId: string): (decision: Decision) => OfferedTemplate[] {
  const saved = useRead(templateRoutes.all, { params: { orgId } }).data?.items ?? [];
  return (decision) => {
    const own = saved.filter((template) => template.decision === decision);
    const replaced = own.map(({ label }) => label);
    return [...own, ...MESSAGE_TEMPLATES[decision].filter(({ label }) => !replaced.includes(label))];
  };
}

export function useTemplateWrite<Name extends 'save' | 'remove'>(
  name: Name,
  orgId: string,
): Write<(typeof templateRoutes)[Name]> {
  return useWrite(templateRoutes[name], { invalidates: [`/organizations/${orgId}/message-templates`] });
}

interface AutoReplies {
  templateFor: (decision: Decision) => OfferedTemplate | undefined;
  choose: (decision: Decision, label: string | null) => void;
}

/** The template that goes with each one-tap decision on a vacancy. An admin chooses them on their own device. */
export function useAutoReplies({ id, orgId }: HiringVacancy): AutoReplies {
  const templatesOf = useTemplates(orgId);
  const [labels, keep] = useDraft<Partial<Record<Decision, string | null>>>(`auto-replies/${id}`, {});
  return {
    templateFor: (decision) => templatesOf(decision).find(({ label }) => label === labels[decision]),
    choose: (decision, label) => keep({ ...labels, [decision]: label }),
  };
}
