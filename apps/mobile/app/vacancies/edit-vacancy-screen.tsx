import { type Vacancy, VACANCY_STATUS_LABELS } from '@rung/shared/vacancies';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Loaded, Screen, Skeleton, STATUS_TONES, StatusPill } from '@/components/kit';
import { AdminsOnly } from '@/components/organizations/admins-only';
import { VacancyEditor } from '@/components/vacancies/vacancy-editor';
import { VacancyMenu } from '@/components/vacancies/vacancy-menu';
import { useJob } from '@/lib/jobs';
import { goBack } from '@/lib/navigation';
import { useOrganization } from '@/lib/organizations';
import { useMember } from '@/lib/session';
import { adOf } from '@/lib/vacancies';

function StoredEditor({ vacancy }: { vacancy: Vacancy }): ReactElement {
  const read = useOrganization(vacancy.orgId);
  const me = useMember();
  const { id, status } = vacancy;
  if (!read.data?.adminIds.includes(me.id)) {
    return (
      <Screen>
        <Loaded read={read}>{({ name }) => <AdminsOnly name={name} />}</Loaded>
      </Screen>
    );
  }
  return (
    <VacancyEditor
      // Reopening clears the closing time, which the form must not then put back.
      key={status}
      title="Edit vacancy"
      organization={read.data}
      stored={vacancy}
      initial={adOf(vacancy)}
      draftKey={`vacancy/${id}`}
      action={
        <View className="flex-row items-center gap-1">
          <View>
            <StatusPill label={VACANCY_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
          </View>
          <VacancyMenu vacancy={vacancy} editor={{ onDeleted: goBack }} />
        </View>
      }
    />
  );
}

export default function EditVacancyScreen({ vacancyId }: { vacancyId: string }): ReactElement {
  const read = useJob(vacancyId);
  // A cached copy may lack a colleague's edits, and saving it would undo them.
  const awaitingFresh = read.isFetching && !read.isFetchedAfterMount;
  return (
    <Screen scroll={awaitingFresh || !read.data}>
      {awaitingFresh ? (
        <Skeleton />
      ) : (
        <Loaded read={read}>{(vacancy) => <StoredEditor vacancy={vacancy} />}</Loaded>
      )}
    </Screen>
  );
}
