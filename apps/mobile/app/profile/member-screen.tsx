import type { ReactElement } from 'react';
import { MemberProfileView } from '@/components/profile/member-profile-view';

export default function MemberScreen(props: { userId: string; fieldId?: string }): ReactElement {
  return <MemberProfileView {...props} />;
}
