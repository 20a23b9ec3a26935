import { answerTo, type AnswerValue, type ScreeningAnswer } from '@rung/shared/applications';
import type { Question } from '@rung/shared/vacancies';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { ChipRow, ChoiceChip, InputBox } from '@/components/kit';
import { FieldFrame } from '@/components/kit/fields';
import type { ApplyValues } from '@/lib/jobs';

const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

interface AnswerInputProps {
  asked: Question;
  value: AnswerValue;
  invalid: boolean;
  onChange: (value: AnswerValue) => void;
}

function AnswerInput({ asked, value, invalid, onChange }: AnswerInputProps): ReactElement {
  if (asked.kind === 'text' || asked.kind === 'number')
    return (
      <InputBox
        label={asked.text}
        value={String(value ?? '')}
        onChangeText={onChange}
        inputMode={asked.kind === 'number' ? 'decimal' : 'text'}
        invalid={invalid}
      />
    );
  const options =
    asked.kind === 'yesNo' ? YES_OR_NO : asked.choices.map((label) => ({ value: label, label }));
  return (
    <View role="radiogroup" aria-label={asked.text}>
      <ChipRow>
        {options.map((option) => (
          <ChoiceChip
            key={option.label}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value === value && !asked.required ? null : option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function ScreeningFields({
  control,
  questions,
}: {
  control: Control<ApplyValues, unknown, ApplyValues>;
  questions: Question[];
}): ReactElement[] {
  const { field, formState } = useController({ control, name: 'answers' });
  const answered = (changed: Question, value: AnswerValue): ScreeningAnswer[] =>
    questions.map((asked) => ({
      question: asked.text,
      value: asked === changed ? value : answerTo(asked, field.value),
    }));
  return questions.map((asked, place) => {
    const error = formState.errors.answers?.[place]?.message;
    return (
      <FieldFrame key={asked.text} label={asked.text} optional={!asked.required} error={error}>
        <AnswerInput
          asked={asked}
          value={answerTo(asked, field.value)}
          invalid={error !== undefined}
          onChange={(value) => field.onChange(answered(asked, value))}
        />
      </FieldFrame>
    );
  });
}
