import type { ReactElement } from 'react';
import { ProfilePage } from '@/components/profile/profile-page';
import { useMember } from '@/lib/session';

export default function OwnProfileScreen({ fieldId }: { fieldId?: string }): ReactElement {
  return <ProfilePage key={fieldId} userId={useMember().id} fieldId={fieldId} />;
}
