import { fieldStrength } from '@rung/shared/profiles';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { go } from '@/lib/navigation';
import { useMemberProfile } from '@/lib/profile';
import { useMember } from '@/lib/session';
import { useToday } from '@/lib/today';
import { Avatar, ScreenHeading } from '../kit';
import { TeamInvitations } from '../organizations/team-invitations';
import { EmployerDay, ProfessionalDay, SeekerDay } from './audience-days';
import { FirstSteps } from './first-steps';

const DAYS = { seeker: SeekerDay, professional: ProfessionalDay, employer: EmployerDay };

function CompletionRing(): ReactElement {
  const { id, displayName, photoUrl } = useMember();
  const { data: profile } = useMemberProfile(id);
  const completion = profile?.fields[0] ? fieldStrength(profile, profile.fields[0]).fraction : 0;
  return (
    <Pressable
      role="button"
      aria-label={`Your profile, ${Math.round(completion * 100)}% complete`}
      onPress={() => go('Profile')}
      className="rounded-full active:opacity-70"
    >
      <Avatar name={displayName} url={photoUrl} size={40} completion={completion} />
    </Pressable>
  );
}

/** The top of the Feed: a greeting, and what matters now to the member's audience. */
export function TodayPanel(): ReactElement {
  const { displayName, audience } = useMember();
  const { data: today } = useToday();
  const Day = DAYS[audience];
  return (
    <>
      <ScreenHeading eyebrow="Today" title={`Hello, ${displayName}`} action={<CompletionRing />} />
      {audience === 'employer' && <TeamInvitations />}
      {today && <FirstSteps audience={audience} reached={today.reached} />}
      {today && <Day today={today} />}
    </>
  );
}
