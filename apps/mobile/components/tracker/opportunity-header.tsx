import { opportunityRoutes, type OpportunityDetail } from '@rung/shared/opportunities';
import { formatPay } from '@rung/shared/vacancies';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Button,
  Card,
  Chip,
  ChipRow,
  IconButton,
  STATUS_TONES,
  StatusPill,
  Text,
} from '@/components/kit';
import { useWrite } from '@/lib/api';
import { askToConfirm, showActions } from '@/lib/feedback';
import { openLink } from '@/lib/files';
import { useSaving } from '@/lib/jobs';
import { go } from '@/lib/navigation';
import { describeStep, importedStageOf, standingOf, toggleArchived } from '@/lib/tracker';
import { StarButton } from './star-button';
import { lookOf } from './step-looks';

export function OpportunityHeader({ job }: { job: OpportunityDetail }): ReactElement {
  const { id, title, organization, vacancyId, url, source, next } = job;
  const remove = useWrite(opportunityRoutes.remove, {
    invalidates: ['/opportunities'],
    onSuccess: () => go('Applications'),
  });
  const saving = useSaving({ id: vacancyId ?? '', title, saved: job.saved });
  const pay = formatPay(job);
  const importedStage = importedStageOf(job);
  const tone = STATUS_TONES[job.group];

  async function confirmDelete(): Promise<void> {
    const question = {
      title: `Delete ${title}?`,
      message: 'Its notes, tasks and history go too, and it leaves your insights. Archiving keeps them.',
      confirmLabel: 'Delete',
      destructive: true,
    };
    if (await askToConfirm(question)) remove.send({ params: { id } });
  }

  function unsave(): void {
    go('Applications', { tab: 'saved' });
    void saving.toggle();
  }

  const showMenu = (): void =>
    showActions(title, [
      {
        label: job.archived ? 'Restore from the archive' : 'Archive',
        icon: 'archive-outline',
        onPress: () => toggleArchived(job),
      },
      job.status === 'saved' &&
        saving.saved && { label: 'Unsave', icon: 'bookmark-outline', onPress: unsave },
      !vacancyId && { label: 'Delete', icon: 'trash-outline', destructive: true, onPress: confirmDelete },
    ]);

  return (
    <Card
      stripe={tone}
      footer={
        <>
          <View className="-ml-3 flex-1 flex-row">
            {vacancyId ? (
              <Button
                label="View the job"
                icon="briefcase-outline"
                variant="ghost"
                size="small"
                onPress={() => go('JobDetail', { vacancyId })}
              />
            ) : null}
            {url ? (
              <Button
                label="Open the link"
                icon="open-outline"
                variant="ghost"
                size="small"
                onPress={() => openLink(url)}
              />
            ) : null}
            {!vacancyId && (
              <Button
                label="Edit"
                spokenLabel="Edit details"
                icon="create-outline"
                variant="ghost"
                size="small"
                onPress={() => go('EditOutsideJob', { opportunityId: id })}
              />
            )}
          </View>
          <View className="-mr-2 flex-row">
            <StarButton job={job} />
            <IconButton label={`More for ${title}`} icon="ellipsis-vertical" onPress={showMenu} />
          </View>
        </>
      }
    >
      <View className="flex-row items-center gap-3">
        <Avatar name={organization} url={job.logoUrl} shape="square" size={40} />
        <View className="flex-1">
          <Text variant="strong">{organization}</Text>
          {job.location ? <Text variant="caption">{job.location}</Text> : null}
        </View>
      </View>
      <Text variant="title" level={1}>
        {title}
      </Text>
      <ChipRow>
        <StatusPill label={standingOf(job)} tone={tone} />
        {job.archived && <StatusPill label="Archived" tone="muted" icon="archive-outline" />}
        {job.vacancyStatus === 'closed' && <Chip label="Job closed" tone="muted" />}
        {importedStage ? <Chip label={importedStage} /> : null}
        {next && <Chip label={describeStep(next)} {...lookOf(next)} />}
        {pay ? <Chip label={pay} icon="cash-outline" /> : null}
        {source ? <Chip label={source} icon="compass-outline" /> : null}
      </ChipRow>
    </Card>
  );
}
