import {
  type ApplicationDetail,
  type ApplicationStatus,
  formatAnswer,
  type ProfileSnapshot,
} from '@rung/shared/applications';
import { appLinks } from '@rung/shared/links';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SnapshotView } from '@/components/applications/snapshot-view';
import {
  Avatar,
  Card,
  ChipRow,
  IconButton,
  Prose,
  SectionHeading,
  STATUS_TONES,
  Text,
} from '@/components/kit';
import { FileRow } from '@/components/kit/fields';
import { ShortlistPanel } from '@/components/tracker/shortlist-panel';
import { saveFile } from '@/lib/files';
import { useNameMask, useNamesHidden, useShownPerson } from '@/lib/hiring/hidden-names';
import { openPath } from '@/lib/navigation';
import { formatAgo } from '@/lib/time';
import { FitCard } from './fit-card';
import { Standing } from './standing';
import { TeamCard } from './team-card';

function withoutContacts(snapshot: ProfileSnapshot, mask: (text: string) => string): ProfileSnapshot {
  const { headline, summary } = snapshot;
  return {
    ...snapshot,
    headline: mask(headline),
    summary: summary && mask(summary),
    links: [],
    phone: null,
    contactEmail: null,
  };
}

/** Everything that an applicant sent, and what the team makes of it. */
export function ApplicationReview({
  application,
  status,
}: {
  application: ApplicationDetail;
  status: ApplicationStatus;
}): ReactElement {
  const { applicant, snapshot, coverNote, answers, cvUrl, cvName, createdAt } = application;
  const { displayName, photoUrl } = useShownPerson(applicant);
  const hidden = useNamesHidden();
  const mask = useNameMask(applicant);
  return (
    <>
      <Card stripe={STATUS_TONES[status]}>
        <View className="flex-row items-center gap-3">
          <Avatar name={displayName} url={photoUrl} size={52} />
          <View className="flex-1">
            <Text variant="title" level={2}>
              {displayName}
            </Text>
            <Text variant="caption">
              {snapshot.fieldName} · Applied {formatAgo(createdAt)}
            </Text>
          </View>
          {!hidden && (
            <IconButton
              label="Open their profile"
              icon="person-circle-outline"
              onPress={() => openPath(appLinks.member(applicant.id))}
            />
          )}
        </View>
        <ChipRow>
          <Standing application={application} status={status} />
        </ChipRow>
        {coverNote ? <Prose text={mask(coverNote)} /> : <Text tone="muted">No cover note.</Text>}
        {cvUrl ? (
          <FileRow
            name={(!hidden && cvName) || 'CV'}
            detail={hidden ? 'The file itself may show their name' : 'CV'}
            onOpen={() => saveFile(cvUrl)}
          />
        ) : null}
      </Card>
      <ShortlistPanel applicationId={application.id} />
      {answers.length > 0 && (
        <Card>
          <SectionHeading title="Answers" />
          {answers.map(({ question, value }) => (
            <View key={question}>
              <Text variant="caption">{question}</Text>
              <Text variant="strong" tone={value === null ? 'muted' : 'heading'}>
                {mask(formatAnswer(value))}
              </Text>
            </View>
          ))}
        </Card>
      )}
      <FitCard applicationId={application.id} />
      <Card>
        <SectionHeading title="Profile as sent" />
        <SnapshotView snapshot={hidden ? withoutContacts(snapshot, mask) : snapshot} />
        {snapshot.entries.length === 0 && (
          <Text tone="muted">They list no experience or skills in {snapshot.fieldName}.</Text>
        )}
      </Card>
      <TeamCard application={application} />
    </>
  );
}
