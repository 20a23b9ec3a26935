import type { ReactElement } from 'react';
import { toast } from '@/lib/feedback';
import { useOpenVacancies } from '@/lib/candidates';
import { useCurrentOrganization } from '@/lib/organizations';
import { ChoiceChip } from '../kit';

interface OpenToWorkChipProps {
  orgId: string;
  on: boolean;
  onChange: (on: true | undefined) => void;
}

/** The filter, or for an organization that may not use it yet, the reason why. */
export function OpenToWorkChip({ orgId, on, onChange }: OpenToWorkChipProps): ReactElement {
  const verified = useCurrentOrganization().organization?.verified;
  const hiring = useOpenVacancies(orgId).data?.items.length !== 0;
  if (on || (verified && hiring))
    return (
      <ChoiceChip
        role="checkbox"
        label="Open to work"
        selected={on}
        onPress={() => onChange(on ? undefined : true)}
      />
    );
  const remedy = verified ? 'Publish a vacancy first.' : "Ask for the mark on your organization's page.";
  return (
    <ChoiceChip
      label="Open to work"
      icon="lock-closed-outline"
      onPress={() =>
        toast(`Only verified organizations with an open vacancy see who is open to work. ${remedy}`, {
          milliseconds: 8000,
        })
      }
    />
  );
}
