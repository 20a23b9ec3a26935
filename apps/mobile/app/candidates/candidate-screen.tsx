import { snapshotOf } from '@rung/shared/applications';
import type { Candidate } from '@rung/shared/candidates';
import type { MemberProfile } from '@rung/shared/profiles';
import { EMPLOYMENT_TYPE_LABELS } from '@rung/shared/vacancies';
import type { ReactElement } from 'react';
import { SnapshotView } from '@/components/applications/snapshot-view';
import { ContactActions, SortingActions } from '@/components/candidates/candidate-actions';
import { CandidateHistory } from '@/components/candidates/candidate-history';
import { CandidateMarks, describeCandidate } from '@/components/candidates/candidate-marks';
import { CandidateNotes } from '@/components/candidates/candidate-notes';
import { PersonHeading } from '@/components/hiring/person-heading';
import { MatchCriteria } from '@/components/matching/match-parts';
import { Card, Loaded, Screen, Text } from '@/components/kit';
import { isFinal } from '@/lib/api';
import { useCandidate, useCandidateProfile, type CandidateLink, type Yardstick } from '@/lib/candidates';
import { useShownProfile } from '@/lib/hiring/hidden-names';

function describeWants({ wants }: Candidate): string {
  if (!wants) return '';
  const types = wants.types.map((type) => EMPLOYMENT_TYPE_LABELS[type]);
  return [...wants.places, ...(wants.remote ? ['Remote'] : []), ...types].join(' · ');
}

function Summary({ candidate, ...yardstick }: Yardstick & { candidate: Candidate }): ReactElement {
  const wants = describeWants(candidate);
  return (
    <Card stripe="accent">
      <PersonHeading person={candidate.member} level={1} detail={describeCandidate(candidate)} />
      <CandidateMarks candidate={candidate} vacancyId={yardstick.vacancyId} />
      {wants ? (
        <Text variant="caption" tone="body">
          Looking for: {wants}
        </Text>
      ) : null}
      <SortingActions candidate={candidate} {...yardstick} />
    </Card>
  );
}

function Field({ candidate, profile }: { candidate: Candidate; profile: MemberProfile }): ReactElement {
  const { fieldId, fieldName, member } = candidate;
  const entries = profile.fields.find(({ id }) => id === fieldId)?.entries ?? [];
  const details = {
    headline: '',
    location: null,
    links: [],
    phone: null,
    contactEmail: null,
    summary: profile.summary,
  };
  const snapshot = useShownProfile(member, snapshotOf(details, fieldName, entries));
  return (
    <Card>
      <Text variant="heading" level={2}>
        {fieldName}
      </Text>
      <SnapshotView snapshot={snapshot} />
      {entries.length === 0 && <Text tone="muted">They have added nothing to this field yet.</Text>}
    </Card>
  );
}

function Experience({ candidate }: { candidate: Candidate }): ReactElement {
  return (
    <Loaded read={useCandidateProfile(candidate.userId)} skeletonRows={1}>
      {(profile) => <Field candidate={candidate} profile={profile} />}
    </Loaded>
  );
}

export default function CandidateScreen(link: CandidateLink): ReactElement {
  const read = useCandidate(link);
  const { orgId, vacancyId } = link;
  return (
    <Screen
      footer={
        read.data &&
        !isFinal(read.error) && <ContactActions candidate={read.data} orgId={orgId} vacancyId={vacancyId} />
      }
      onRefresh={read.refetch}
    >
      <Loaded read={read}>
        {(candidate) => (
          <>
            <Summary candidate={candidate} orgId={orgId} vacancyId={vacancyId} />
            {candidate.match.criteria.length > 0 && (
              <Card>
                <Text variant="heading" level={2}>
                  {vacancyId ? 'How they match' : 'What your search found'}
                </Text>
                <MatchCriteria criteria={candidate.match.criteria} />
              </Card>
            )}
            <CandidateHistory candidate={candidate} />
            <Experience candidate={candidate} />
            <CandidateNotes orgId={orgId} member={candidate.member} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
