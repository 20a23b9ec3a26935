import { type ApplicationDetail, type ApplicationStatus, formatAnswer } from '@rung/shared/applications';
import { appLinks } from '@rung/shared/links';
import { memo, useState, type ReactElement } from 'react';
import { SnapshotView } from '@/components/applications/snapshot-view';
import {
  Banner,
  Card,
  ChipRow,
  IconButton,
  Prose,
  SectionHeading,
  STATUS_TONES,
  Text,
} from '@/components/kit';
import { FileRow } from '@/components/kit/fields';
import { MatchPill } from '@/components/matching/match-parts';
import { ShortlistPanel } from '@/components/tracker/shortlist-panel';
import { saveFile } from '@/lib/files';
import { useApplicationFit } from '@/lib/hiring';
import { openDespiteName, useNameMask, useNamesHidden, useShownProfile } from '@/lib/hiring/hidden-names';
import { openPath } from '@/lib/navigation';
import { formatAgo } from '@/lib/time';
import { CloseVacancySheet } from './close-vacancy-sheet';
import { FitCard } from './fit-card';
import { PersonHeading } from './person-heading';
import { ReasonChips, reasonsFrom } from './reason-chips';
import { Standing } from './standing';
import { TeamCard } from './team-card';

const REASONS_SHOWN = 8;

function RoleFilled({ vacancy }: Pick<ApplicationDetail, 'vacancy'>): ReactElement {
  const [closing, setClosing] = useState(false);
  return (
    <>
      <Banner
        tone="success"
        icon="ribbon"
        title="Is the vacancy filled?"
        message="Close it, and answer everyone who is still waiting."
        action={{ label: 'Close vacancy', onPress: () => setClosing(true) }}
      />
      {closing && <CloseVacancySheet vacancy={vacancy} onClose={() => setClosing(false)} />}
    </>
  );
}

/** Everything that an applicant sent, and what the team makes of it. */
export const ApplicationReview = memo(function ApplicationReview({
  application,
  status,
}: {
  application: ApplicationDetail;
  status: ApplicationStatus;
}): ReactElement {
  const { applicant, vacancy, snapshot, coverNote, answers, cvUrl, cvName, createdAt } = application;
  const hidden = useNamesHidden();
  const mask = useNameMask(applicant);
  const profile = useShownProfile(applicant, snapshot);
  const match = useApplicationFit(application.id).data;
  return (
    <>
      {status === 'hired' && vacancy.status === 'open' && <RoleFilled vacancy={vacancy} />}
      <Card
        stripe={STATUS_TONES[status]}
        corner={
          !hidden && (
            <IconButton
              label="Open their profile"
              icon="person-circle-outline"
              onPress={() => openPath(appLinks.member(applicant.id))}
            />
          )
        }
      >
        <PersonHeading
          person={applicant}
          level={2}
          detail={`${snapshot.fieldName} · Applied ${formatAgo(createdAt)}`}
        />
        <ChipRow>
          {match && <MatchPill match={match} />}
          <Standing application={application} status={status} />
        </ChipRow>
        {match && <ReasonChips reasons={reasonsFrom(match.criteria)} most={REASONS_SHOWN} />}
        {answers.map(({ question, value }) => (
          <Text key={question} variant="caption">
            {question}{' '}
            <Text variant="label" tone={value === null ? 'muted' : 'heading'}>
              {mask(formatAnswer(value))}
            </Text>
          </Text>
        ))}
      </Card>
      <ShortlistPanel applicationId={application.id} />
      <Card>
        <SectionHeading title="Cover note and CV" />
        {coverNote ? <Prose text={mask(coverNote)} /> : <Text tone="muted">No cover note.</Text>}
        {cvUrl ? (
          <FileRow
            name={(!hidden && cvName) || 'CV'}
            detail={hidden ? 'The file shows their name' : 'CV'}
            onOpen={() => openDespiteName('CV', () => saveFile(cvUrl))}
          />
        ) : (
          <Text tone="muted">No CV.</Text>
        )}
      </Card>
      <FitCard applicationId={application.id} />
      <Card>
        <SectionHeading title="Profile as sent" />
        <SnapshotView snapshot={{ ...profile, headline: '' }} />
        {snapshot.entries.length === 0 && (
          <Text tone="muted">They list no experience or skills in {snapshot.fieldName}.</Text>
        )}
      </Card>
      <TeamCard application={application} mask={mask} />
    </>
  );
});
