import { OPPORTUNITY_STATUS_LABELS, type Opportunity } from '@rung/shared/opportunities';
import { formatPay } from '@rung/shared/vacancies';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DeclineButton } from '@/components/invitations/invitation-notice';
import { Avatar, Button, Card, Chip, ChipRow, Icon, STATUS_TONES, StatusPill, Text } from '@/components/kit';
import { go } from '@/lib/navigation';
import { formatDay } from '@/lib/time';
import {
  describeStep,
  importedStageOf,
  isWithdrawable,
  standingOf,
  toggleArchived,
  useMarked,
  withdraw,
} from '@/lib/tracker';
import { MoveButton } from './move-button';
import { StarButton } from './star-button';
import { lookOf } from './step-looks';

const QUIET = { variant: 'ghost', size: 'small', className: '-my-1.5 -mr-3' } as const;

/** The one thing most worth doing from the list, for a job that the member cannot simply move. */
function quickAction(job: Opportunity): { label: string; onPress: () => unknown } | undefined {
  const { vacancyId, status } = job;
  if (job.archived) return { label: 'Restore', onPress: () => toggleArchived(job) };
  if (!vacancyId) return undefined;
  if (isWithdrawable(job)) return { label: 'Withdraw', onPress: () => withdraw(job) };
  if (status === 'saved' && job.vacancyStatus === 'open')
    return { label: 'Apply', onPress: () => go('Apply', { vacancyId }) };
  return job.group === 'shortlisted' ? undefined : { label: 'Archive', onPress: () => toggleArchived(job) };
}

function latestDate({ status, appliedAt, createdAt, invitedAt, saved }: Opportunity): string {
  if (status === 'saved') return formatDay(invitedAt && !saved ? invitedAt : createdAt);
  return appliedAt ? `Applied ${formatDay(appliedAt)}` : 'No date';
}

/** `narrow` is for a column of the board, where there is no room for a logo. */
export function OpportunityCard({
  job: listed,
  narrow = false,
}: {
  job: Opportunity;
  narrow?: boolean;
}): ReactElement {
  const job = useMarked(listed);
  const { id, title, organization, next, tags } = job;
  const tone = STATUS_TONES[job.group];
  const standing = standingOf(job);
  const step = next && { ...lookOf(next), text: describeStep(next) };
  const facts = [formatPay(job), job.location, job.source].filter(Boolean).join(' · ');
  const isClosed = job.status === 'saved' && job.vacancyStatus === 'closed';
  const marks = [...new Set([isClosed ? 'Closed' : undefined, importedStageOf(job), ...tags])].filter(
    (mark) => mark !== undefined,
  );
  // A column's heading already names the status.
  const showsStatus = !narrow || standing !== OPPORTUNITY_STATUS_LABELS[job.group];
  const action = quickAction(job);
  return (
    <Card
      flush
      className="grow"
      stripe={tone}
      label={[title, organization, standing, step?.text].filter(Boolean).join(', ')}
      onPress={() => go('Opportunity', { opportunityId: id })}
      corner={<StarButton job={job} />}
      footer={
        <>
          <View className="min-h-8 flex-1 flex-row flex-wrap content-center items-center gap-x-2">
            {showsStatus && (
              <View>
                <StatusPill label={standing} tone={tone} />
              </View>
            )}
            <Text variant="small" numberOfLines={1} className="shrink">
              {latestDate(job)}
            </Text>
          </View>
          {job.vacancyId && job.invitedAt ? (
            <DeclineButton vacancyId={job.vacancyId} className="-mx-2 -my-1.5" />
          ) : null}
          {action && <Button {...QUIET} {...action} spokenLabel={`${action.label} ${title}`} />}
          {!action && !job.vacancyId && (
            <MoveButton {...QUIET} job={job} label="Move" spokenLabel={`Move ${title}`} />
          )}
        </>
      }
    >
      <View className="gap-1.5 px-4 py-2.5">
        <View className="flex-row gap-3 pr-8">
          {!narrow && <Avatar name={organization} url={job.logoUrl} shape="square" size={40} />}
          <View className="flex-1">
            <Text variant={narrow ? 'strong' : 'heading'} weight="bold" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" tone="body" weight="medium" numberOfLines={1}>
              {organization}
            </Text>
            {facts && !narrow ? (
              <Text variant="caption" numberOfLines={1}>
                {facts}
              </Text>
            ) : null}
          </View>
        </View>
        {(step || marks.length > 0) && (
          <ChipRow>
            {step && (
              <View className="max-w-full flex-row items-center gap-1.5">
                <Icon name={step.icon} size={15} tone={step.tone} />
                <Text variant="label" tone={step.tone} numberOfLines={2} className="shrink">
                  {step.text}
                </Text>
              </View>
            )}
            {marks.map((label) => (
              <Chip key={label} label={label} />
            ))}
          </ChipRow>
        )}
      </View>
    </Card>
  );
}
