import type { ReactElement } from 'react';
import { DecisionsReportSheet } from '@/components/hiring/decisions-report';
import { ReviewPane } from '@/components/hiring/review-pane';
import { useApplicants, type ApplicantView } from '@/lib/hiring';
import { useSendDecisionOnLeaving } from '@/lib/hiring/decisions';
import { useWide } from '@/lib/theme';
import ApplicantsScreen from './applicants-screen';

type ReviewProps = ApplicantView & { vacancyId: string; applicationId: string };

function ReviewAlone({ vacancyId, applicationId, ...view }: ReviewProps): ReactElement {
  const list = useApplicants(vacancyId, view);
  useSendDecisionOnLeaving();
  return (
    <>
      <ReviewPane id={applicationId} list={list} view={view} />
      <DecisionsReportSheet />
    </>
  );
}

export default function ReviewScreen(props: ReviewProps): ReactElement {
  return useWide() ? <ApplicantsScreen {...props} /> : <ReviewAlone {...props} />;
}
