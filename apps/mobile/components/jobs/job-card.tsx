import { statusForApplicant } from '@rung/shared/applications';
import type { ListedJob } from '@rung/shared/jobs';
import { EMPLOYMENT_TYPE_LABELS, formatPay, formatPlace, type VacancySummary } from '@rung/shared/vacancies';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Card, Chip, STATUS_TONES, StatusPill, Text } from '@/components/kit';
import { VerifiedMark } from '@/components/organizations/verified-mark';
import { go } from '@/lib/navigation';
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
  const byline = [organization.name, formatPlace(job)].filter(Boolean).join(' · ');
  const pay = formatPay(job);
  const standing = status ? status.label : job.status === 'closed' && 'Closed';
  const tone = status ? STATUS_TONES[status.shownAs] : standing ? 'muted' : 'accent';
  return (
    <Card
      label={[title, byline, organization.verified && 'Verified', pay, standing].filter(Boolean).join(', ')}
      onPress={onPress ?? (() => go('JobDetail', { vacancyId: id }))}
      stripe={tone}
      selected={selected}
      corner={saved !== undefined && <SaveIconButton job={{ id, title, saved }} />}
      footer={footer}
    >
      <View className="flex-row gap-3 pr-8">
        <Avatar name={organization.name} url={organization.logoUrl} shape="square" />
        <View className="flex-1 gap-0.5">
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <View className="flex-row items-center gap-1">
            <VerifiedMark verified={organization.verified} />
            <Text variant="caption" numberOfLines={2} className="shrink">
              {byline}
            </Text>
          </View>
        </View>
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {standing ? (
            <StatusPill label={standing} tone={tone} />
          ) : (
            <Chip label={EMPLOYMENT_TYPE_LABELS[job.type]} />
          )}
          {pay ? <Text variant="label">{pay}</Text> : null}
        </View>
        {publishedAt ? <Text variant="small">{formatAgo(publishedAt)}</Text> : null}
      </View>
    </Card>
  );
}
