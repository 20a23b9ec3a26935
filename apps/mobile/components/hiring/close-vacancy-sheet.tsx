import { counted } from '@rung/shared/core';
import { countOf, UNDECIDED } from '@rung/shared/hiring';
import { appLinks } from '@rung/shared/links';
import { vacancyRoutes } from '@rung/shared/vacancies';
import { useState, type ReactElement } from 'react';
import { Banner, Button, Sheet, Skeleton, Text } from '@/components/kit';
import { FormError, RadioList } from '@/components/kit/fields';
import { useWrite } from '@/lib/api';
import { toast } from '@/lib/feedback';
import { readMatchingIds, useApplicants } from '@/lib/hiring';
import { decide } from '@/lib/hiring/decisions';
import { useNamesHidden, withoutName } from '@/lib/hiring/hidden-names';
import { useMessageForm } from '@/lib/hiring/message-form';
import { openPath } from '@/lib/navigation';
import { TemplateField } from './template-field';

const NAMES_SHOWN = 5;
const WAITING = { status: 'undecided', sort: 'due' } as const;

const WAYS = [
  { value: 'review', label: 'Answer them one by one', detail: 'Opens their applications next.' },
  { value: 'reject', label: 'Reject them all, with a message', detail: 'The shortlist is left as it is.' },
  { value: 'later', label: 'Answer them later', detail: 'Their replies stay due.' },
] as const;

interface CloseVacancySheetProps {
  vacancy: { id: string; title: string };
  onClose: () => void;
  /** In place of opening the list of those waiting, for a screen that has it already. */
  onShowWaiting?: () => void;
}

/** Closes a vacancy, and leads the admin through answering whoever is still waiting. It never stands in the way. */
export function CloseVacancySheet({
  vacancy: { id, title },
  onClose,
  onShowWaiting = () => openPath(`${appLinks.applicants(id)}?status=undecided`),
}: CloseVacancySheetProps): ReactElement {
  const waiting = useApplicants(id, WAITING);
  const close = useWrite(vacancyRoutes.close, { invalidates: ['/vacancies', '/hiring', '/organizations'] });
  const { control, submit, formState } = useMessageForm(id, 'rejected');
  const [way, setWay] = useState<(typeof WAYS)[number]['value']>('review');
  const hidden = useNamesHidden();

  const counts = waiting.firstPage?.counts;
  const undecided = counts ? countOf(counts, UNDECIDED) : 0;
  const names = waiting.items
    .slice(0, NAMES_SHOWN)
    .map(({ applicant }) => (hidden ? withoutName(applicant) : applicant).displayName);
  const more = undecided > names.length ? ` and ${counted(undecided - names.length, 'other')}` : '';
  const rejecting = undecided > 0 && way === 'reject';

  const confirm = submit(async ({ message }) => {
    const applicationIds = rejecting ? await readMatchingIds(id, WAITING) : [];
    await close.submit({ params: { id } });
    onClose();
    toast(`${title} is closed.`);
    if (undecided > 0 && way !== 'later') onShowWaiting();
    if (applicationIds.length === 0) return;
    decide({
      vacancyId: id,
      applicationIds,
      status: 'rejected',
      message,
      who: counted(applicationIds.length, 'applicant'),
    });
  });

  return (
    <Sheet
      title={`Close ${title}`}
      onClose={onClose}
      footer={
        <Button
          label={rejecting ? `Close and reject ${undecided}` : 'Close vacancy'}
          className="flex-1"
          loading={formState.isSubmitting}
          onPress={confirm}
        />
      }
    >
      <Text tone="muted">
        Nobody new can apply, and anyone still waiting is told that it closed. You can reopen it at any time.
      </Text>
      {!counts && waiting.isFetching && <Skeleton rows={1} />}
      {counts && undecided === 0 && (
        <Banner tone="success" icon="checkmark-circle" title="Every applicant has had an answer" />
      )}
      {undecided > 0 && (
        <>
          <Banner
            tone="warning"
            icon="time"
            title={`${counted(undecided, 'applicant')} still waiting`}
            message={names.join(', ') + more}
          />
          <RadioList label="How to answer them" options={WAYS} value={way} onChange={setWay} />
        </>
      )}
      {rejecting && <TemplateField control={control} name="message" decision="rejected" />}
      {counts && counts.shortlisted > 0 && (
        <Text variant="caption">
          Your shortlist has {counted(counts.shortlisted, 'person', 'people')} waiting for the outcome.
        </Text>
      )}
      <FormError control={control} />
    </Sheet>
  );
}
