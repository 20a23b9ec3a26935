import { counted } from '@rung/shared/core';
import { appLinks, publicLinks } from '@rung/shared/links';
import {
  asYearlyPay,
  EMPLOYMENT_TYPE_LABELS,
  formatPay,
  formatPlace,
  type Vacancy,
} from '@rung/shared/vacancies';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ReplyShare } from '@/components/hiring/reply-share';
import { Avatar, Card, Icon, IconButton, Text, type IconName } from '@/components/kit';
import { VerifiedMark } from '@/components/organizations/verified-mark';
import { shareLink } from '@/lib/files';
import { openPath } from '@/lib/navigation';
import { formatAgo, formatDayAndTime } from '@/lib/time';

function Fact({ icon, text, note }: { icon: IconName; text: string; note?: string | false }): ReactElement {
  return (
    <View className="flex-row gap-2.5">
      <View className="pt-0.5">
        <Icon name={icon} size={17} tone="accent" />
      </View>
      <View className="flex-1">
        <Text tone="heading" weight="medium">
          {text}
        </Text>
        {note ? <Text variant="caption">{note}</Text> : null}
      </View>
    </View>
  );
}

/** The head of Job Detail: who is hiring, for what, where, for how much and until when. */
export function JobSummary({ job }: { job: Vacancy }): ReactElement {
  const { organization, publishedAt, closesAt, status } = job;
  const pay = formatPay(job);
  const place = formatPlace(job);
  const isOpen = status === 'open';
  const rivals = job.applicantCount > 0 ? ` · ${counted(job.applicantCount, 'applicant')}` : '';
  const share = (): void => shareLink(publicLinks.job(job.id), job.title);
  return (
    <Card
      stripe={isOpen ? 'accent' : 'muted'}
      corner={
        isOpen &&
        publishedAt !== null && <IconButton label="Share this job" icon="share-outline" onPress={share} />
      }
    >
      <Pressable
        role="link"
        onPress={() => openPath(appLinks.organization(organization.id))}
        className="flex-row items-center gap-3 pr-8 active:opacity-70"
      >
        <Avatar name={organization.name} url={organization.logoUrl} shape="square" size={48} />
        <View className="flex-1">
          <View className="flex-row items-center gap-1">
            <Text variant="strong" tone="accent" className="shrink">
              {organization.name}
            </Text>
            <VerifiedMark verified={organization.verified} />
          </View>
          <Text variant="caption">
            {publishedAt ? `Posted ${formatAgo(publishedAt)}${rivals}` : 'Not published yet'}
          </Text>
        </View>
      </Pressable>
      <Text variant="title" level={1} className="my-1">
        {job.title}
      </Text>
      {place ? <Fact icon="location-outline" text={place} /> : null}
      <Fact
        icon="briefcase-outline"
        text={EMPLOYMENT_TYPE_LABELS[job.type]}
        note={!!job.minYears && `At least ${counted(job.minYears, 'year')} of experience`}
      />
      <Fact
        icon="cash-outline"
        text={pay ?? 'Pay not stated'}
        note={pay !== null && job.salaryPeriod !== 'year' && `${formatPay(asYearlyPay(job))} at full time`}
      />
      {isOpen && closesAt ? (
        <Fact icon="hourglass-outline" text={`Closes ${formatDayAndTime(closesAt)}, your time`} />
      ) : null}
      {status !== 'closed' && (
        <Fact icon="mail-unread-outline" text={`Promises a reply within ${counted(job.replyDays, 'day')}`} />
      )}
      <ReplyShare orgId={organization.id} />
    </Card>
  );
}
