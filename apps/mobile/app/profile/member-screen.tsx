import type { ReactElement } from 'react';
import { ProfilePage } from '@/components/profile/profile-page';

export default function MemberScreen(props: { userId: string; fieldId?: string }): ReactElement {
  return <ProfilePage {...props} />;
}
