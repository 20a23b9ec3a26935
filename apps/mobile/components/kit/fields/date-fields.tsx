import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { InputBox } from '../input-box';
import { Select } from './choice-fields';
import { FieldFrame, useBoundField, type FieldProps } from './field-frame';
import { MomentInput } from './moment-input';

const MONTHS = [
  { value: '', label: 'No month' },
  ...Array.from({ length: 12 }, (_, month) => new Date(2000, month)).map((first) => ({
    value: format(first, 'MM'),
    label: format(first, 'MMMM'),
  })),
];

/** A year with an optional month, as `2021` or `2021-03`. A stored day is kept until the member changes the date. */
export function MonthField<Values extends FieldValues, Output>({
  control,
  name,
  ...frame
}: FieldProps<Values, Output>): ReactElement {
  const { value, onChange, focusRef, error } = useBoundField<string, Values, Output>({ control, name });
  const [year = '', storedMonth = ''] = (value ?? '').split('-');
  const [monthWithoutYear, setMonthWithoutYear] = useState('');
  const month = year ? storedMonth : monthWithoutYear;
  const write = (nextYear: string, nextMonth: string): void => {
    setMonthWithoutYear(nextMonth);
    onChange(nextYear && [nextYear, nextMonth].filter(Boolean).join('-'));
  };
  return (
    <FieldFrame {...frame} error={error && year.length !== 4 ? 'Enter a year, such as 2021.' : error}>
      <View className="flex-row gap-2">
        <View className="flex-[3]">
          <Select
            label={`${frame.label} month`}
            placeholder="Month"
            options={MONTHS}
            value={month || null}
            onChange={(next) => write(year, next)}
          />
        </View>
        <View className="flex-[2]">
          <InputBox
            ref={focusRef}
            label={`${frame.label} year`}
            placeholder="Year"
            inputMode="numeric"
            maxLength={4}
            value={year}
            onChangeText={(next) => write(next.replace(/\D/g, ''), month)}
            invalid={error !== undefined}
          />
        </View>
      </View>
    </FieldFrame>
  );
}

/** A whole calendar date, as `2021-03-01`, or null. */
export function DayField<Values extends FieldValues, Output>({
  control,
  name,
  ...frame
}: FieldProps<Values, Output>): ReactElement {
  const { value, onChange, error } = useBoundField<string, Values, Output>({ control, name });
  const day = value ? new Date(`${`${value}-01-01`.slice(0, 10)}T12:00`) : null;
  return (
    <FieldFrame {...frame} error={error}>
      <MomentInput
        label={frame.label}
        mode="date"
        value={day}
        onChange={(next) => onChange(next && format(next, 'yyyy-MM-dd'))}
        invalid={error !== undefined}
      />
    </FieldFrame>
  );
}

/** An instant as ISO text, or null. The member reads and enters it in their own time zone. */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...frame
}: FieldProps<Values, Output>): ReactElement {
  const { value, onChange, error } = useBoundField<string, Values, Output>({ control, name });
  return (
    <FieldFrame {...frame} error={error}>
      <MomentInput
        label={frame.label}
        mode="datetime"
        value={value ? new Date(value) : null}
        onChange={(next) => onChange(next && next.toISOString())}
        invalid={error !== undefined}
      />
    </FieldFrame>
  );
}
