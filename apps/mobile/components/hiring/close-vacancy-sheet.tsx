import { counted } from '@rung/shared/core';
import { countOf, MESSAGE_TEMPLATES, ROLE_FILLED, UNDECIDED, withoutName } from '@rung/shared/hiring';
import { appLinks } from '@rung/shared/links';
import { vacancyRoutes } from '@rung/shared/vacancies';
import { useEffect, useState, type ReactElement } from 'react';
import { Banner, Button, Sheet, Skeleton, Text } from '@/components/kit';
import { FormError, RadioList, type Option } from '@/components/kit/fields';
import { useWrite } from '@/lib/api';
import { toast } from '@/lib/feedback';
import { useApplicants } from '@/lib/hiring';
import { decide, sendHeldDecision, useIdsAtStage, type Stage } from '@/lib/hiring/decisions';
import { useNamesHidden } from '@/lib/hiring/hidden-names';
import { useMessageForm } from '@/lib/hiring/message-form';
import type { HiringVacancy } from '@/lib/hiring/templates';
import { openPath } from '@/lib/navigation';
import { TemplateField } from './template-field';

const NAMES_SHOWN = 5;
const NOT_THIS_TIME = MESSAGE_TEMPLATES.rejected[0].text;

interface Way extends Option<string> {
  rejects: { stages: Stage[]; count: number } | null;
}

function waysFor(undecided: number, shortlisted: number): Way[] {
  const ways: (Way | false)[] = [
    {
      value: 'review',
      label: 'Answer them one by one',
      detail: 'Opens their applications next.',
      rejects: null,
    },
    undecided > 0 && {
      value: 'undecided',
      label: shortlisted > 0 ? 'Reject the undecided, with a message' : 'Reject them all, with a message',
      detail: shortlisted > 0 ? 'The shortlist is left as it is.' : undefined,
      rejects: { stages: ['undecided'], count: undecided },
    },
    shortlisted > 0 && {
      value: 'everyone',
      label: 'Reject them all, with a message',
      detail: 'The shortlist too, even with an interview or an offer.',
      rejects: { stages: ['undecided', 'shortlisted'], count: undecided + shortlisted },
    },
    { value: 'later', label: 'Answer them later', detail: 'They stay in your list.', rejects: null },
  ];
  return ways.filter((way) => way !== false);
}

function describeWaiting(names: string[], undecided: number, shortlisted: number): string {
  const more = undecided > names.length ? ` and ${counted(undecided - names.length, 'other')}` : '';
  return [
    undecided > 0 && `Undecided: ${names.join(', ')}${more}.`,
    shortlisted > 0 && `On the shortlist: ${shortlisted}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

interface CloseVacancySheetProps {
  vacancy: HiringVacancy & { title: string };
  onClose: () => void;
  /** In place of opening the list of those waiting, for a screen that has it already. */
  onShowWaiting?: (stage: Stage) => void;
}

/** Closes a vacancy, and leads the admin through answering whoever is still waiting. It never stands in the way. */
export function CloseVacancySheet({
  vacancy: { id, orgId, title },
  onClose,
  onShowWaiting = (stage) => openPath(`${appLinks.applicants(id)}?status=${stage}`),
}: CloseVacancySheetProps): ReactElement {
  const waiting = useApplicants(id, { status: 'undecided', sort: 'due' });
  const idsAtStage = useIdsAtStage(id);
  const close = useWrite(vacancyRoutes.close, {
    invalidates: ['/vacancies', '/applications', '/hiring', '/organizations'],
  });
  const { control, submit, formState, getValues, setValue } = useMessageForm(`${id}/closing`, NOT_THIS_TIME);
  const [picked, setPicked] = useState('review');
  const hidden = useNamesHidden();
  // A hire made a moment ago must not be counted among those waiting.
  useEffect(sendHeldDecision, []);

  const counts = waiting.firstPage?.counts;
  const undecided = counts ? countOf(counts, UNDECIDED) : 0;
  const shortlisted = counts?.shortlisted ?? 0;
  const anyWaiting = undecided + shortlisted > 0;
  const ways = waysFor(undecided, shortlisted);
  const rejects = ways.find(({ value }) => value === picked)?.rejects;
  const names = waiting.items
    .slice(0, NAMES_SHOWN)
    .map(({ applicant }) => (hidden ? withoutName(applicant) : applicant).displayName);

  function pick(way: string): void {
    setPicked(way);
    if (counts?.hired && getValues('message') === NOT_THIS_TIME) setValue('message', ROLE_FILLED.text);
  }

  const confirm = submit(async ({ message }) => {
    const stages = rejects?.stages ?? [];
    const applicationIds = (await Promise.all(stages.map((stage) => idsAtStage(stage)))).flat();
    await close.submit({ params: { id } });
    onClose();
    toast(`${title} is closed.`);
    if (anyWaiting && picked !== 'later')
      onShowWaiting(rejects || undecided > 0 ? 'undecided' : 'shortlisted');
    if (applicationIds.length === 0) return;
    decide({
      vacancyId: id,
      applicationIds,
      status: 'rejected',
      message,
      undecidedOnly: !stages.includes('shortlisted'),
      who: counted(applicationIds.length, 'applicant'),
    });
  });

  return (
    <Sheet
      title={`Close ${title}`}
      onClose={onClose}
      footer={
        <Button
          label={rejects ? `Close and reject ${rejects.count}` : 'Close vacancy'}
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
      {counts && !anyWaiting && (
        <Banner tone="success" icon="checkmark-circle" title="No applicant is waiting" />
      )}
      {anyWaiting && (
        <>
          <Banner
            tone="warning"
            icon="time"
            title={`${counted(undecided + shortlisted, 'applicant')} still waiting`}
            message={describeWaiting(names, undecided, shortlisted)}
          />
          <RadioList label="How to answer them" options={ways} value={picked} onChange={pick} />
        </>
      )}
      {rejects && <TemplateField control={control} name="message" orgId={orgId} decision="rejected" />}
      <FormError control={control} />
    </Sheet>
  );
}
