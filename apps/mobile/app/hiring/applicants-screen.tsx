import { useState, type ReactElement } from 'react';
import { ApplicantListPane } from '@/components/hiring/applicant-list-pane';
import { DecisionsReportSheet } from '@/components/hiring/decisions-report';
import { ReviewPane } from '@/components/hiring/review-pane';
import { ListDetail } from '@/components/kit';
import { useApplicants, type ApplicantView } from '@/lib/hiring';
import { useSendDecisionOnLeaving } from '@/lib/hiring/decisions';
import { go, setScreenParams } from '@/lib/navigation';
import { useWide } from '@/lib/theme';

type ApplicantsProps = ApplicantView & { vacancyId: string; applicationId?: string };

export default function ApplicantsScreen({
  vacancyId,
  applicationId,
  ...linked
}: ApplicantsProps): ReactElement {
  const [view, setView] = useState<ApplicantView>(linked);
  const list = useApplicants(vacancyId, view);
  const wide = useWide();
  useSendDecisionOnLeaving();

  const open = (id: string): void =>
    wide ? setScreenParams({ applicationId: id }) : go('Review', { ...view, vacancyId, applicationId: id });
  const first = list.items[0];

  return (
    <>
      <ListDetail
        list={
          <ApplicantListPane
            vacancyId={vacancyId}
            list={list}
            view={view}
            onView={setView}
            openId={wide ? applicationId : undefined}
            onOpen={open}
          />
        }
        detail={applicationId && <ReviewPane id={applicationId} list={list} view={view} />}
        placeholder={{
          icon: 'reader-outline',
          title: 'Review one after another',
          message: 'Opening an application tells its applicant that it was viewed.',
          action: first && { label: 'Start reviewing', onPress: () => open(first.id) },
        }}
      />
      <DecisionsReportSheet />
    </>
  );
}
