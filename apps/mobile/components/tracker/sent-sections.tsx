import { applicationRoutes, formatAnswer, type ApplicationDetail } from '@rung/shared/applications';
import { EMPLOYMENT_TYPE_LABELS, formatPay, formatPlace } from '@rung/shared/vacancies';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SnapshotView } from '@/components/applications/snapshot-view';
import { Divider, Loaded, Prose, Text } from '@/components/kit';
import { FileRow } from '@/components/kit/fields';
import { useRead } from '@/lib/api';
import { saveFile } from '@/lib/files';
import { formatDayAndTime } from '@/lib/time';
import { RecordSection } from './record-section';

/** Long, and seldom needed, so it starts closed. */
export function FoldedSection({
  title,
  summary,
  children,
}: {
  title: string;
  summary: string;
  children: ReactNode;
}): ReactElement {
  const [open, setOpen] = useState(false);
  const label = open ? 'Hide' : 'Show';
  return (
    <RecordSection
      title={title}
      action={{
        label,
        spokenLabel: `${label} ${title.toLowerCase()}`,
        icon: open ? 'chevron-up' : 'chevron-down',
        onPress: () => setOpen(!open),
      }}
    >
      <Text variant="caption">{summary}</Text>
      {open && children}
    </RecordSection>
  );
}

function Labelled({ label, text }: { label: string; text: string | null }): ReactElement | null {
  return text ? (
    <View className="gap-0.5">
      <Text variant="label">{label}</Text>
      <Prose text={text} />
    </View>
  ) : null;
}

function Sent({ application }: { application: ApplicationDetail }): ReactElement {
  const { fieldName, createdAt, coverNote, answers, cvUrl, cvName, snapshot, ad } = application;
  return (
    <>
      <FoldedSection
        title="What you sent"
        summary={`Your ${fieldName} field, on ${formatDayAndTime(createdAt)}`}
      >
        <Labelled label="Cover note" text={coverNote} />
        {answers.map(({ question, value }) => (
          <Labelled key={question} label={question} text={formatAnswer(value)} />
        ))}
        {cvUrl ? <FileRow name={cvName ?? 'CV'} onOpen={() => saveFile(cvUrl)} /> : null}
        <Divider />
        <SnapshotView snapshot={snapshot} />
      </FoldedSection>
      <FoldedSection
        title="The ad when you applied"
        summary={[ad.title, formatPlace(ad), EMPLOYMENT_TYPE_LABELS[ad.type], formatPay(ad)]
          .filter(Boolean)
          .join(' · ')}
      >
        <Labelled label="About the job" text={ad.description} />
        <Labelled label="Requirements" text={ad.requirements} />
      </FoldedSection>
    </>
  );
}

/** Exactly what went to the employer, and the ad that it answered. */
export function SentSections({ applicationId }: { applicationId: string }): ReactElement {
  const read = useRead(applicationRoutes.detail, { params: { id: applicationId } });
  return (
    <Loaded read={read} skeletonRows={1}>
      {(application) => <Sent application={application} />}
    </Loaded>
  );
}
