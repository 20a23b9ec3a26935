import { counted } from '@rung/shared/core';
import { appLinks } from '@rung/shared/links';
import {
  EMPLOYMENT_TYPE_LABELS,
  formatPay,
  formatPlace,
  VACANCY_STATUS_LABELS,
  type VacancySummary,
} from '@rung/shared/vacancies';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, STATUS_TONES, StatusPill, Text } from '@/components/kit';
import { go, openPath } from '@/lib/navigation';
import { formatAgo, formatDayAndTime } from '@/lib/time';
import { VacancyMenu } from './vacancy-menu';

function timing({ status, closesAt, publishedAt, createdAt }: VacancySummary): string {
  if (status === 'open' && closesAt) return `Closes ${formatDayAndTime(closesAt)}`;
  return publishedAt ? `Published ${formatAgo(publishedAt)}` : `Started ${formatAgo(createdAt)}`;
}

export function OwnVacancyCard({ vacancy }: { vacancy: VacancySummary }): ReactElement {
  const { id, title, status, applicantCount } = vacancy;
  const facts = [formatPlace(vacancy), EMPLOYMENT_TYPE_LABELS[vacancy.type]];
  const applicants = counted(applicantCount, 'applicant');
  const edit = (): void => go('EditVacancy', { vacancyId: id });
  const showApplicants = (): void => openPath(appLinks.applicants(id));
  const link = { size: 'small', variant: 'ghost' } as const;
  return (
    <Card
      label={`${title}, ${VACANCY_STATUS_LABELS[status]}`}
      onPress={status === 'draft' ? edit : showApplicants}
      stripe={STATUS_TONES[status]}
      corner={<VacancyMenu vacancy={vacancy} />}
      footer={
        <View className="-mx-3.5 -my-1 flex-1 flex-row flex-wrap">
          {status !== 'draft' && (
            <Button
              {...link}
              label={applicants}
              spokenLabel={`${applicants} for ${title}`}
              icon="people-outline"
              onPress={showApplicants}
            />
          )}
          {status === 'open' && (
            <Button
              {...link}
              label="Matches"
              spokenLabel={`Matches for ${title}`}
              icon="sparkles-outline"
              onPress={() => openPath(appLinks.matches(id))}
            />
          )}
          <Button {...link} label="Edit" spokenLabel={`Edit ${title}`} icon="create-outline" onPress={edit} />
        </View>
      }
    >
      <View className="gap-0.5 pr-8">
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
        <Text variant="label">{formatPay(vacancy) ?? 'Pay not stated'}</Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <StatusPill label={VACANCY_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
        <Text variant="small">{timing(vacancy)}</Text>
      </View>
    </Card>
  );
}
