import {
  MAX_CHOICES,
  MAX_QUESTIONS,
  type Question,
  QUESTION_KIND_LABELS,
  questionInput,
} from '@rung/shared/vacancies';
import { useState, type ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Button, IconButton, IconRow, Sheet } from '@/components/kit';
import {
  ChoiceField,
  FieldFrame,
  optionsFrom,
  SwitchField,
  TagsField,
  TextField,
  useBoundField,
  type FieldProps,
} from '@/components/kit/fields';
import { useSchemaForm } from '@/lib/forms';

const BLANK: Question = { text: '', kind: 'yesNo', choices: [], required: true };

interface QuestionSheetProps {
  question: Question;
  onSave: (question: Question) => void;
  onClose: () => void;
}

function QuestionSheet({ question, onSave, onClose }: QuestionSheetProps): ReactElement {
  const { control, submit } = useSchemaForm(questionInput, {
    defaultValues: question,
    draftKey: `question/${question.text}`,
  });
  const kind = useWatch({ control, name: 'kind' });
  return (
    <Sheet
      title="Screening question"
      onClose={onClose}
      footer={<Button label="Save question" className="flex-1" onPress={submit(onSave)} />}
    >
      <TextField
        control={control}
        name="text"
        label="Question"
        placeholder="Can you work weekends?"
        autoFocus
        onSubmitEditing={submit(onSave)}
      />
      <ChoiceField
        control={control}
        name="kind"
        label="Kind of answer"
        options={optionsFrom(QUESTION_KIND_LABELS)}
      />
      {kind === 'choice' && (
        <TagsField
          control={control}
          name="choices"
          label="Choices"
          limit={MAX_CHOICES}
          hint="Press Enter after each."
        />
      )}
      <SwitchField control={control} name="required" label="Needs an answer" />
    </Sheet>
  );
}

function describe({ kind, choices, required }: Question): string {
  const answer = kind === 'choice' ? choices.join(' / ') : QUESTION_KIND_LABELS[kind];
  return required ? answer : `${answer} · Optional`;
}

/** A vacancy form's `questions`. Pass the vacancy's `questionsLocked` as `locked`. */
export function QuestionsEditor<Values extends FieldValues, Output>({
  control,
  name,
  locked = false,
}: Pick<FieldProps<Values, Output>, 'control' | 'name'> & { locked?: boolean }): ReactElement {
  const { value, onChange, error } = useBoundField<Question[], Values, Output>({ control, name });
  const [editing, setEditing] = useState<number>();
  const questions = value ?? [];
  const hint = locked
    ? 'Someone has applied, so the questions can no longer change.'
    : `Up to ${MAX_QUESTIONS}. Answers filter your list and never reject anyone. They lock at the first application.`;

  return (
    <FieldFrame label="Screening questions" optional={!locked} hint={hint} error={error}>
      {questions.map((question, place) => (
        <View key={place} className="overflow-hidden rounded-md border border-line bg-card">
          <IconRow
            label={question.text}
            detail={describe(question)}
            icon={locked ? 'lock-closed-outline' : 'help-circle-outline'}
            onPress={locked ? undefined : () => setEditing(place)}
            trailing={
              !locked && (
                <IconButton
                  label={`Remove ${question.text}`}
                  icon="trash-outline"
                  onPress={() => onChange(questions.filter((other) => other !== question))}
                />
              )
            }
          />
        </View>
      ))}
      {!locked && questions.length < MAX_QUESTIONS && (
        <Button
          label="Add a question"
          icon="add"
          variant="tinted"
          size="small"
          className="self-start"
          onPress={() => setEditing(questions.length)}
        />
      )}
      {editing !== undefined && (
        <QuestionSheet
          question={questions[editing] ?? BLANK}
          onClose={() => setEditing(undefined)}
          onSave={(saved) => {
            onChange([...questions.slice(0, editing), saved, ...questions.slice(editing + 1)]);
            setEditing(undefined);
          }}
        />
      )}
    </FieldFrame>
  );
}
