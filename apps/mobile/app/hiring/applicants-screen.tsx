import type { ListedApplicant } from '@rung/shared/hiring';
import { useState, type ReactElement } from 'react';
import { ApplicantListPane } from '@/components/hiring/applicant-list-pane';
import { DecisionsReportSheet } from '@/components/hiring/decisions-report';
import { OpenedPane } from '@/components/hiring/opened-pane';
import { ReviewPane } from '@/components/hiring/review-pane';
import { ListDetail, Loaded, Screen } from '@/components/kit';
import { isFinal } from '@/lib/api';
import { useApplicants, type ApplicantView } from '@/lib/hiring';
import { stageOf, useSendDecisionOnLeaving } from '@/lib/hiring/decisions';
import { useJob } from '@/lib/jobs';
import { go, setScreenParams } from '@/lib/navigation';
import { useWide } from '@/lib/theme';

type ApplicantsProps = ApplicantView & { vacancyId: string; applicationId?: string };

export default function ApplicantsScreen({
  vacancyId,
  applicationId,
  ...view
}: ApplicantsProps): ReactElement {
  const job = useJob(vacancyId);
  const list = useApplicants(vacancyId, view);
  const [openings, setOpenings] = useState(0);
  const wide = useWide();
  useSendDecisionOnLeaving();

  // The view lives in the address, so that a reload or a link keeps it.
  const changeView = (next: ApplicantView): void =>
    setScreenParams({ ...Object.fromEntries(Object.keys(view).map((name) => [name, undefined])), ...next });
  function open(id: string): void {
    setOpenings(openings + 1);
    if (wide) setScreenParams({ applicationId: id });
    else go('Review', { ...view, vacancyId, applicationId: id });
  }
  /** Among the undecided, the list shortens with each answer, a colleague's included. */
  function startReviewing({ id, status }: ListedApplicant): void {
    const narrowed = !view.status && stageOf(status) === 'undecided';
    setScreenParams({ applicationId: id, ...(narrowed && { status: 'undecided' }) });
  }
  const first = list.items.find(({ status }) => stageOf(status) === 'undecided') ?? list.items[0];

  return (
    <Screen scroll={!job.data || isFinal(job.error)}>
      <Loaded read={job}>
        {(vacancy) => (
          <ListDetail
            list={
              <ApplicantListPane
                vacancy={vacancy}
                list={list}
                view={view}
                onView={changeView}
                openId={wide ? applicationId : undefined}
                onOpen={open}
              />
            }
            detail={
              applicationId && (
                <OpenedPane opening={openings}>
                  <ReviewPane id={applicationId} list={list} view={view} />
                </OpenedPane>
              )
            }
            placeholder={{
              icon: 'reader-outline',
              title: 'Review one after another',
              message:
                'Each decision opens the next applicant. Opening an application tells its applicant that it was viewed.',
              action: first && { label: 'Start reviewing', onPress: () => startReviewing(first) },
            }}
          />
        )}
      </Loaded>
      <DecisionsReportSheet />
    </Screen>
  );
}
