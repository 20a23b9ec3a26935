import type { Opportunity } from '@rung/shared/opportunities';
import { formatPay } from '@rung/shared/vacancies';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DeclineButton } from '@/components/invitations/invitation-notice';
import { Avatar, Button, Card, Chip, ChipRow, Icon, STATUS_TONES, StatusPill, Text } from '@/components/kit';
import { go } from '@/lib/navigation';
import { formatDay } from '@/lib/time';
import {
  chooseMove,
  describeStep,
  isWithdrawable,
  standingOf,
  toggleArchived,
  useMarked,
  withdraw,
} from '@/lib/tracker';
import { StarButton } from './star-button';
import { lookOf } from './step-looks';

/** The one thing most worth doing from the list. */
function quickAction(job: Opportunity): { label: string; onPress: () => unknown } | undefined {
  const { vacancyId, status } = job;
  if (job.archived) return { label: 'Restore', onPress: () => toggleArchived(job) };
  if (!vacancyId) return { label: 'Move', onPress: () => chooseMove(job) };
  if (isWithdrawable(job)) return { label: 'Withdraw', onPress: () => withdraw(job) };
  if (status === 'saved' && job.vacancyStatus === 'open')
    return { label: 'Apply', onPress: () => go('Apply', { vacancyId }) };
  return job.group === 'shortlisted' ? undefined : { label: 'Archive', onPress: () => toggleArchived(job) };
}

function latestDate({ status, appliedAt, createdAt, invitedAt, saved }: Opportunity): string {
  if (status === 'saved')
    return invitedAt && !saved ? `Invited ${formatDay(invitedAt)}` : `Saved ${formatDay(createdAt)}`;
  return appliedAt ? `Applied ${formatDay(appliedAt)}` : 'Applied';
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
  const pay = !step && !narrow && formatPay(job);
  const action = quickAction(job);
  return (
    <Card
      flush
      stripe={tone}
      label={[title, organization, standing, step?.text].filter(Boolean).join(', ')}
      onPress={() => go('Opportunity', { opportunityId: id })}
      corner={<StarButton job={job} />}
      footer={
        <>
          <View className="min-h-8 flex-1 justify-center">
            <Text variant="small">
              {latestDate(job)}
              {job.vacancyId || narrow ? '' : ` · ${job.source ?? 'Elsewhere'}`}
            </Text>
          </View>
          {job.vacancyId && job.invitedAt ? (
            <DeclineButton vacancyId={job.vacancyId} className="-mx-2 -my-1.5" />
          ) : null}
          {action && (
            <Button
              {...action}
              spokenLabel={`${action.label} ${title}`}
              variant="ghost"
              size="small"
              className="-my-1.5 -mr-3"
            />
          )}
        </>
      }
    >
      <View className="gap-2 px-4 py-3">
        <View className="flex-row gap-3 pr-8">
          {!narrow && <Avatar name={organization} url={job.logoUrl} shape="square" size={40} />}
          <View className="flex-1">
            <Text variant={narrow ? 'strong' : 'heading'} weight="bold" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {[organization, !narrow && job.location].filter(Boolean).join(' · ')}
            </Text>
          </View>
        </View>
        <ChipRow>
          <StatusPill label={standing} tone={tone} />
          {job.status === 'saved' && job.vacancyStatus === 'closed' && (
            <StatusPill label="Closed" tone="muted" />
          )}
          {pay ? <Text variant="label">{pay}</Text> : null}
          {tags.map((tag) => (
            <Chip key={tag} label={tag} />
          ))}
          {step && (
            <View className="max-w-full flex-row items-center gap-1.5 py-0.5">
              <Icon name={step.icon} size={15} tone={step.tone} />
              <Text variant="label" tone={step.tone} numberOfLines={2} className="shrink">
                {step.text}
              </Text>
            </View>
          )}
        </ChipRow>
      </View>
    </Card>
  );
}
