import type { ReactElement } from 'react';
import { MemberProfileView } from '@/components/profile/member-profile-view';
import { useMember } from '@/lib/session';

export default function OwnProfileScreen({ fieldId }: { fieldId?: string }): ReactElement {
  return <MemberProfileView key={fieldId} userId={useMember().id} fieldId={fieldId} />;
}
