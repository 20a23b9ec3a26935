import { checkAnswers, formatAnswer, snapshotOf } from '@rung/shared/applications';
import type { JobDetail } from '@rung/shared/jobs';
import { memberRoutes } from '@rung/shared/profiles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SnapshotView } from '@/components/applications/snapshot-view';
import { Avatar, Divider, Loaded, Prose, SectionHeading, Sheet, Text } from '@/components/kit';
import { FileRow } from '@/components/kit/fields';
import { useRead } from '@/lib/api';
import type { ReadyApplication } from '@/lib/jobs';
import { useMember } from '@/lib/session';

interface PreviewSheetProps {
  job: JobDetail;
  values: ReadyApplication;
  onClose: () => void;
}

export function PreviewSheet({ job, values, onClose }: PreviewSheetProps): ReactElement {
  const member = useMember();
  const profile = useRead(memberRoutes.profile, { params: { id: member.id } }, { staleTime: 0 });
  const fieldName = member.fields.find(({ id }) => id === values.fieldId)?.name ?? '';
  return (
    <Sheet title="What the employer gets" onClose={onClose}>
      <View className="flex-row items-center gap-3">
        <Avatar name={member.displayName} url={member.photoUrl} size={48} />
        <View className="flex-1">
          <Text variant="heading">{member.displayName}</Text>
          <Text variant="caption">Applying with {fieldName}</Text>
        </View>
      </View>
      <Loaded read={profile} skeletonRows={1}>
        {({ fields }) => {
          const entries = fields.find(({ id }) => id === values.fieldId)?.entries ?? [];
          return <SnapshotView snapshot={snapshotOf(member, fieldName, entries)} />;
        }}
      </Loaded>
      <Divider />
      <View className="gap-2">
        <SectionHeading title="Cover note" />
        {values.coverNote?.trim() ? <Prose text={values.coverNote} /> : <Text tone="muted">None</Text>}
      </View>
      {checkAnswers(job.questions, values.answers).answers.map(({ question, value }) => (
        <View key={question} className="gap-0.5">
          <Text variant="label">{question}</Text>
          <Text>{formatAnswer(value)}</Text>
        </View>
      ))}
      <View className="gap-2">
        <SectionHeading title="CV" />
        {values.cv ? <FileRow name={values.cv.name} /> : <Text tone="muted">None</Text>}
      </View>
    </Sheet>
  );
}
