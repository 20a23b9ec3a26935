import { describeWorkload } from '@rung/shared/hiring';
import { appLinks } from '@rung/shared/links';
import type { MemberProfile } from '@rung/shared/profiles';
import type { Today } from '@rung/shared/today';
import type { ReactElement } from 'react';
import { useHiringOverview } from '@/lib/hiring';
import { go, openPath } from '@/lib/navigation';
import { useMemberProfile, useStrength, type ProfileField } from '@/lib/profile';
import { useMember } from '@/lib/session';
import { useNewMatches, useWeekProgress } from '@/lib/today';
import { Banner } from '../kit';
import { NextUpList } from '../tracker/next-up-list';
import { Figures } from './figures';

export function SeekerDay({ today }: { today: Today }): ReactElement {
  return (
    <>
      <Figures
        figures={[
          { label: 'New matches', value: useNewMatches(), onPress: () => go('Jobs') },
          { label: 'Invitations', value: today.invitations, onPress: () => go('Applications') },
          {
            label: 'Replies due',
            value: today.repliesDue,
            tone: 'warning',
            onPress: () => go('Applications'),
          },
          { label: "Week's goal", value: useWeekProgress(), tone: 'heading', onPress: () => go('Insights') },
        ]}
      />
      <NextUpList side="applicant" shown={2} />
    </>
  );
}

function SuggestedStep({
  profile,
  field,
}: {
  profile: MemberProfile;
  field: ProfileField;
}): ReactElement | null {
  const { next } = useStrength(profile, field);
  if (!next) return null;
  const take = (): void => (next.target === 'recommendation' ? openPath(appLinks.presence) : go('Profile'));
  return <Banner icon="bulb" message={next.effect} action={{ label: next.action, onPress: take }} />;
}

export function ProfessionalDay({ today }: { today: Today }): ReactElement {
  const { id } = useMember();
  const { data: profile } = useMemberProfile(id);
  const field = profile?.fields[0];
  const { postToAnswerId: postId } = today;
  return (
    <>
      <Figures
        figures={[
          { label: 'New followers', value: today.newFollowers, onPress: () => openPath(appLinks.presence) },
          {
            label: 'Comments to answer',
            value: today.commentsToAnswer,
            onPress: () => (postId ? go('Post', { postId }) : go('Posts', { authorId: id })),
          },
          {
            label: 'Asked to recommend',
            value: today.recommendationRequests,
            onPress: () => go('Recommendations'),
          },
        ]}
      />
      {profile && field && today.reached.includes('hasEntry') && (
        <SuggestedStep profile={profile} field={field} />
      )}
    </>
  );
}

export function EmployerDay({ today }: { today: Today }): ReactElement | null {
  const { data: overview } = useHiringOverview();
  if (!today.reached.includes('published')) return null;
  const pressing = overview?.pressing[0];
  const openVacancies = (): void => go('Vacancies');
  return (
    <>
      <Figures
        figures={[
          { label: 'New applicants', value: overview?.unopened, onPress: openVacancies },
          { label: 'Replies overdue', value: overview?.overdue, tone: 'danger', onPress: openVacancies },
          { label: 'Interviews this week', value: overview?.interviews, onPress: openVacancies },
          { label: 'Offers out', value: overview?.openOffers, onPress: openVacancies },
        ]}
      />
      {pressing && (
        <Banner
          icon="people"
          title={pressing.title}
          message={describeWorkload(pressing)}
          action={{ label: 'Answer', onPress: () => openPath(appLinks.repliesOwed(pressing.id)) }}
        />
      )}
      <NextUpList side="admin" shown={2} />
    </>
  );
}
