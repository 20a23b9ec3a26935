import { interviewRoutes, type Interview, type OpportunityDetail } from '@rung/shared/opportunities';
import { isPast } from 'date-fns/isPast';
import { useState, type ReactElement } from 'react';
import { Button, Text } from '@/components/kit';
import { RadioList } from '@/components/kit/fields';
import { useWrite } from '@/lib/api';
import { askToConfirm } from '@/lib/feedback';
import { formatDayAndTime } from '@/lib/time';
import { SHARED_PATHS, TRACKER_PATHS } from '@/lib/tracker';
import { InterviewPanel, isAhead } from './interview-panel';
import { OwnInterviewSheet } from './interview-sheets';
import { adding, RecordSection } from './record-section';

function ArrangedInterview({ interview }: { interview: Interview }): ReactElement {
  const params = { id: interview.id };
  const pick = useWrite(interviewRoutes.pick, { invalidates: SHARED_PATHS });
  const decline = useWrite(interviewRoutes.decline, { invalidates: SHARED_PATHS });
  const [chosen, setChosen] = useState<string>();
  const proposed = interview.status === 'proposed';
  const slots = proposed ? interview.slots.filter((slot) => !isPast(slot)) : [];
  const startsAt = slots.length === 1 ? slots[0] : slots.find((slot) => slot === chosen);

  async function askForOthers(): Promise<void> {
    const question = {
      title: 'Ask for other times?',
      message: 'The employer is told, and your application stays shortlisted.',
      confirmLabel: 'Ask',
    };
    if (await askToConfirm(question)) decline.send({ params });
  }

  const actions = (proposed || isAhead(interview)) && (
    <>
      {slots.length > 0 && (
        <Button
          label="Confirm time"
          size="small"
          disabled={!startsAt}
          loading={pick.isPending}
          onPress={() => startsAt && pick.send({ params, body: { startsAt } })}
        />
      )}
      <Button
        label="Ask for other times"
        variant="ghost"
        size="small"
        loading={decline.isPending}
        onPress={askForOthers}
      />
    </>
  );
  return (
    <InterviewPanel interview={interview} actions={actions}>
      {slots.length > 0 && (
        <RadioList
          label="Interview times"
          options={slots.map((value) => ({ value, label: formatDayAndTime(value) }))}
          value={startsAt}
          onChange={setChosen}
        />
      )}
      {proposed && slots.length === 0 && (
        <Text variant="caption">The times that were offered have passed.</Text>
      )}
    </InterviewPanel>
  );
}

export function InterviewsSection({ job }: { job: OpportunityDetail }): ReactElement {
  const [sheet, setSheet] = useState<{ interview?: Interview }>();
  const remove = useWrite(interviewRoutes.remove, { invalidates: TRACKER_PATHS });
  const editedId = sheet?.interview?.id;
  return (
    <RecordSection title="Interviews" action={adding('an interview', () => setSheet({}))}>
      {job.interviews.length === 0 && (
        <Text variant="caption">
          {job.vacancyId
            ? 'Times that the employer proposes appear here.'
            : 'Add one to get a reminder and a calendar file.'}
        </Text>
      )}
      {[...job.interviews]
        .reverse()
        .map((interview) =>
          interview.applicationId ? (
            <ArrangedInterview key={interview.id} interview={interview} />
          ) : (
            <InterviewPanel
              key={interview.id}
              interview={interview}
              actions={
                <Button
                  label="Edit"
                  spokenLabel="Edit interview"
                  variant="secondary"
                  size="small"
                  onPress={() => setSheet({ interview })}
                />
              }
            />
          ),
        )}
      {sheet && (
        <OwnInterviewSheet
          opportunityId={job.id}
          interview={sheet.interview}
          onDelete={editedId ? () => remove.send({ params: { id: editedId } }) : undefined}
          onClose={() => setSheet(undefined)}
        />
      )}
    </RecordSection>
  );
}
