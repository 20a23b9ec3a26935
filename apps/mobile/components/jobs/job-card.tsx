import { statusForApplicant } from '@rung/shared/applications';
import type { ListedJob } from '@rung/shared/jobs';
import { EMPLOYMENT_TYPE_LABELS, formatPay, formatPlace, type VacancySummary } from '@rung/shared/vacancies';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Card, Chip, STATUS_TONES, StatusPill, Text } from '@/components/kit';
import { VerifiedMark } from '@/components/organizations/verified-mark';
import { go } from '@/lib/navigation';
import { useLargeText } from '@/lib/theme';
import { formatAgo } from '@/lib/time';
import { SaveIconButton } from './save-button';

interface JobCardProps {
  /** It has a Save button if it says whether it is saved. */
  job: VacancySummary & Partial<Pick<ListedJob, 'saved' | 'myApplication'>>;
  /** Opens Job Detail unless given. */
  onPress?: () => void;
  selected?: boolean;
  /** Such as the reason for a suggestion. */
  footer?: ReactNode;
}

export function JobCard({ job, onPress, selected, footer }: JobCardProps): ReactElement {
  const { id, title, organization, publishedAt, saved } = job;
  const status = job.myApplication && statusForApplicant(job.myApplication);
  const place = formatPlace(job);
  const isLarge = useLargeText();
  const pay = formatPay(job);
  const standing = status ? status.label : job.status === 'closed' && 'Closed';
  const tone = status ? STATUS_TONES[status.shownAs] : standing ? 'muted' : 'accent';
  return (
    <Card
      label={[title, organization.name, organization.verified && 'Verified', place, pay, standing]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress ?? (() => go('JobDetail', { vacancyId: id }))}
      flush
      stripe={tone}
      selected={selected}
      corner={saved !== undefined && <SaveIconButton job={{ id, title, saved }} />}
      footer={footer}
    >
      <View className="flex-row gap-3 px-4 pt-3">
        <Avatar name={organization.name} url={organization.logoUrl} shape="square" />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2} className="pr-8">
            {title}
          </Text>
          <View className="flex-row items-center gap-1 pr-6">
            <Text variant="caption" tone="body" weight="medium" numberOfLines={1} className="shrink">
              {organization.name}
            </Text>
            <VerifiedMark verified={organization.verified} />
          </View>
          <View className={isLarge ? '' : 'flex-row items-baseline gap-2'}>
            <Text variant="caption" numberOfLines={1} className="shrink grow">
              {place}
            </Text>
            {publishedAt ? <Text variant="small">{formatAgo(publishedAt)}</Text> : null}
          </View>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 px-4 pb-2.5 pt-1.5">
        {standing ? (
          <StatusPill label={standing} tone={tone} />
        ) : (
          <Chip label={EMPLOYMENT_TYPE_LABELS[job.type]} />
        )}
        {pay ? <Text variant="label">{pay}</Text> : null}
      </View>
    </Card>
  );
}
