import { APPLICATION_STATUS_LABELS, MAX_TEXT_ANSWER } from '@rung/shared/applications';
import { ANSWER_FILTERS, type StatusCounts } from '@rung/shared/hiring';
import type { Question } from '@rung/shared/vacancies';
import { useState, type ReactElement } from 'react';
import { Button, ChipRow, ChoiceChip, InputBox, SectionHeading, Sheet } from '@/components/kit';
import { FieldFrame, optionsFrom, type Option } from '@/components/kit/fields';
import type { ApplicantView } from '@/lib/hiring';

const FILTER_NAMES = ['fit', 'reply', 'minRating', 'hasCv', ...ANSWER_FILTERS] as const;
type FilterName = (typeof FILTER_NAMES)[number] | 'status';

/** The statuses that have no tab of their own. */
const OTHER_STATUSES = ['submitted', 'viewed', 'hired', 'rejected', 'withdrawn'] as const;

const FITS = optionsFrom({ strong: 'Strong', good: 'Good', weak: 'Partial or less' });
const REPLIES = optionsFrom({ owed: 'Still owed', overdue: 'Overdue' });
const RATINGS = optionsFrom({ '3': '3 or more', '4': '4 or more', '5': '5 only' });
const CVS = optionsFrom({ true: 'Attached', false: 'None' });
const YES_OR_NO = optionsFrom({ yes: 'Yes', no: 'No' });

function isFilter(status: ApplicantView['status']): boolean {
  return OTHER_STATUSES.some((other) => other === status);
}

export function filtersInUse(view: ApplicantView): number {
  return FILTER_NAMES.filter((name) => view[name]).length + Number(isFilter(view.status));
}

interface FilterProps {
  label: string;
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

function OneOf({
  label,
  value,
  onChange,
  options,
}: FilterProps & { options: Option<string>[] }): ReactElement {
  return (
    <FieldFrame label={label}>
      <ChipRow>
        {options.map((option) => (
          <ChoiceChip
            key={option.value}
            role="checkbox"
            label={option.label}
            spokenLabel={`${option.label}: ${label}`}
            selected={option.value === value}
            onPress={() => onChange(option.value === value ? undefined : option.value)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}

function AnswerFilter({
  question: { kind, choices },
  ...filter
}: FilterProps & { question: Question }): ReactElement {
  if (kind === 'yesNo') return <OneOf {...filter} options={YES_OR_NO} />;
  if (kind === 'choice')
    return <OneOf {...filter} options={choices.map((choice) => ({ value: choice, label: choice }))} />;
  const isNumber = kind === 'number';
  const read = (typed: string): string =>
    isNumber ? (/\d+\.?\d*/.exec(typed)?.[0] ?? '') : typed.trimStart();
  return (
    <FieldFrame label={filter.label}>
      <InputBox
        label={filter.label}
        placeholder={isNumber ? 'At least' : 'Contains'}
        inputMode={isNumber ? 'decimal' : 'text'}
        maxLength={MAX_TEXT_ANSWER}
        value={filter.value ?? ''}
        onChangeText={(typed) => filter.onChange(read(typed) || undefined)}
      />
    </FieldFrame>
  );
}

interface ApplicantFilterSheetProps {
  view: ApplicantView;
  counts: StatusCounts | undefined;
  questions: Question[];
  onView: (view: ApplicantView) => void;
  onClose: () => void;
}

export function ApplicantFilterSheet({
  view,
  counts,
  questions,
  onView,
  onClose,
}: ApplicantFilterSheetProps): ReactElement {
  const [draft, setDraft] = useState(view);
  const bind = (name: FilterName, label: string): FilterProps => ({
    label,
    value: draft[name],
    onChange: (value) => setDraft({ ...draft, [name]: value }),
  });
  const show = (next: ApplicantView): void => {
    onView(next);
    onClose();
  };
  const statuses = OTHER_STATUSES.map((value) => ({
    value,
    label: APPLICATION_STATUS_LABELS[value] + (counts ? ` (${counts[value]})` : ''),
  }));
  const footer = (
    <>
      <Button
        label="Clear"
        variant="ghost"
        onPress={() =>
          show({ q: view.q, status: isFilter(view.status) ? undefined : view.status, sort: view.sort })
        }
      />
      <Button label="Show applicants" className="flex-1" onPress={() => show(draft)} />
    </>
  );
  return (
    <Sheet title="Filter applicants" onClose={onClose} footer={footer}>
      <OneOf {...bind('fit', 'Fit')} options={FITS} />
      <OneOf {...bind('status', 'Status')} options={statuses} />
      <OneOf {...bind('reply', 'Your reply')} options={REPLIES} />
      <OneOf {...bind('minRating', 'Team rating')} options={RATINGS} />
      <OneOf {...bind('hasCv', 'CV')} options={CVS} />
      {questions.length > 0 && <SectionHeading title="Their answers" />}
      {ANSWER_FILTERS.map((name, place) => {
        const question = questions[place];
        return question && <AnswerFilter key={name} question={question} {...bind(name, question.text)} />;
      })}
    </Sheet>
  );
}
