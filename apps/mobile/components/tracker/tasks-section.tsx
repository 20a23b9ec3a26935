import { taskInput, type OpportunityDetail, type Task } from '@rung/shared/opportunities';
import { isPast } from 'date-fns/isPast';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, IconButton, Text } from '@/components/kit';
import { DateTimeField, TextField } from '@/components/kit/fields';
import { useSchemaForm } from '@/lib/forms';
import { newId } from '@/lib/ids';
import { formatUpcoming } from '@/lib/time';
import { putTask, removeTask } from '@/lib/tracker';
import { adding, RecordSection } from './record-section';
import { RecordSheet } from './record-sheet';

function TaskSheet({
  job,
  task,
  onClose,
}: {
  job: OpportunityDetail;
  task?: Task;
  onClose: () => void;
}): ReactElement {
  const draftKey = `task/${task?.id ?? job.id}`;
  const form = useSchemaForm(taskInput, { draftKey, defaultValues: task ?? { title: '', dueAt: null } });
  return (
    <RecordSheet
      title={task ? 'Edit task' : 'Add a task'}
      form={form}
      onSave={({ title, done }, { dueAt }) =>
        putTask(job, { id: task?.id ?? newId(), title, done, dueAt: dueAt || null }, draftKey)
      }
      onDelete={task && (() => removeTask(job, task.id))}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="title"
        label="Task"
        placeholder="Send a thank-you note"
        autoFocus={!task}
      />
      <DateTimeField
        control={form.control}
        name="dueAt"
        label="Due"
        optional
        hint="You are notified at this time."
      />
    </RecordSheet>
  );
}

function TaskRow({
  task,
  onToggle,
  onEdit,
}: {
  task: Task;
  onToggle: () => unknown;
  onEdit: () => void;
}): ReactElement {
  const { title, dueAt, done } = task;
  return (
    <View className="-mr-2 flex-row items-center">
      <Pressable
        role="checkbox"
        aria-checked={done}
        aria-label={title}
        onPress={() => void onToggle()}
        className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-70"
      >
        <Icon name={done ? 'checkbox' : 'square-outline'} size={22} tone={done ? 'success' : 'input'} />
        <View className="flex-1">
          <Text tone={done ? 'muted' : 'heading'} className={done ? 'line-through' : ''}>
            {title}
          </Text>
          {dueAt && !done ? (
            <Text variant="caption" tone={isPast(dueAt) ? 'danger' : 'muted'}>
              {isPast(dueAt) ? 'Was due' : 'Due'} {formatUpcoming(dueAt)}
            </Text>
          ) : null}
        </View>
      </Pressable>
      <IconButton label={`Edit ${title}`} icon="create-outline" tone="muted" onPress={onEdit} />
    </View>
  );
}

export function TasksSection({ job }: { job: OpportunityDetail }): ReactElement {
  const [sheet, setSheet] = useState<{ task?: Task }>();
  return (
    <RecordSection title="Tasks" action={adding('a task', () => setSheet({}))}>
      {job.tasks.length === 0 && (
        <Text variant="caption">What you need to do next, with a reminder if you like.</Text>
      )}
      {job.tasks.map((task) => (
        <TaskRow
          key={task.id}
          task={task}
          onToggle={() => putTask(job, { ...task, done: !task.done })}
          onEdit={() => setSheet({ task })}
        />
      ))}
      {sheet && <TaskSheet job={job} task={sheet.task} onClose={() => setSheet(undefined)} />}
    </RecordSection>
  );
}
