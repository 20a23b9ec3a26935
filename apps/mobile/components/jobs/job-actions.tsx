import { statusForApplicant } from '@rung/shared/applications';
import type { JobDetail } from '@rung/shared/jobs';
import { appLinks } from '@rung/shared/links';
import { VACANCY_STATUS_LABELS } from '@rung/shared/vacancies';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, Button, QueuedNote, STATUS_TONES, StatusPill, Text } from '@/components/kit';
import { useUnsentApplication } from '@/lib/jobs';
import { go, openPath } from '@/lib/navigation';
import { formatDay } from '@/lib/time';
import { SaveButton } from './save-button';

/** What Job Detail pins to its foot: Apply and Save, or where the member's application stands. */
export function JobActions({ job }: { job: JobDetail }): ReactElement {
  const unsent = useUnsentApplication(job.id);
  if (job.myApplication) {
    const { id, createdAt } = job.myApplication;
    const { label, shownAs } = statusForApplicant(job.myApplication);
    return (
      <>
        <View className="flex-1 gap-1">
          <StatusPill label={label} tone={STATUS_TONES[shownAs]} />
          <Text variant="small">Already applied on {formatDay(createdAt)}</Text>
        </View>
        <Button
          label="View application"
          variant="secondary"
          onPress={() => openPath(appLinks.application(id))}
        />
      </>
    );
  }
  if (unsent) return <QueuedNote item={unsent} />;
  return (
    <>
      {(job.status === 'open' || job.saved) && <SaveButton job={job} />}
      <Button
        label="Apply"
        className="flex-1"
        disabled={job.status !== 'open'}
        onPress={() => go('Apply', { vacancyId: job.id })}
      />
    </>
  );
}

export function NotOpenBanner({ job }: { job: JobDetail }): ReactElement | null {
  if (job.status === 'open') return null;
  return (
    <Banner
      icon="lock-closed"
      tone={STATUS_TONES[job.status]}
      title={VACANCY_STATUS_LABELS[job.status]}
      message={
        job.status === 'draft'
          ? 'Only its admins can see this vacancy.'
          : 'This job takes no new applications.'
      }
    />
  );
}
