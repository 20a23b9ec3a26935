import type { ReactElement } from 'react';
import { Banner } from '@/components/kit';
import { go } from '@/lib/navigation';
import { useMemberProfile } from '@/lib/profile';
import { useMember } from '@/lib/session';

export function EmptyFieldWarning({
  fieldId,
  hasCv,
}: {
  fieldId: string;
  hasCv: boolean;
}): ReactElement | null {
  const field = useMemberProfile(useMember().id).data?.fields.find(({ id }) => id === fieldId);
  if (!field || field.entries.length > 0) return null;
  return (
    <Banner
      tone="warning"
      message={`${field.name} has no experience or skills yet. ${hasCv ? 'The employer will have only your CV to go by.' : 'Add some, or attach a CV.'}`}
      action={{ label: 'Add', onPress: () => go('ProfileEditor', { fieldId }) }}
    />
  );
}
