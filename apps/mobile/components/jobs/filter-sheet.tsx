import { clearable } from '@rung/shared/core';
import { JOB_FILTERS, jobCriteria, POSTED_WITHIN_LABELS, type JobCriteria } from '@rung/shared/jobs';
import { currencyCode, EMPLOYMENT_TYPE_LABELS } from '@rung/shared/vacancies';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Button, Sheet } from '@/components/kit';
import { ChoiceField, optionsFrom, TextField } from '@/components/kit/fields';
import { useSchemaForm } from '@/lib/forms';
import { completeFilter } from '@/lib/jobs';
import { LeastPayFields } from './least-pay-fields';

const { field, location, remote, type, postedWithinDays, minPay } = jobCriteria.shape;

// A form holds null for "any".
const filterForm = z.object({
  field,
  location,
  remote: remote.nullable(),
  type: type.nullable(),
  postedWithinDays: postedWithinDays.nullable(),
  minPay: minPay.nullable(),
  currency: clearable(currencyCode),
});

const ANY = { value: null, label: 'Any' };
const WORKPLACES = [ANY, { value: true, label: 'Remote' }, { value: false, label: 'On site' }];
const TYPES = [ANY, ...optionsFrom(EMPLOYMENT_TYPE_LABELS)];
const AGES = [
  ANY,
  ...Object.entries(POSTED_WITHIN_LABELS).map(([days, label]) => ({ value: Number(days), label })),
];

export const NO_FILTERS: JobCriteria = Object.fromEntries(JOB_FILTERS.map((filter) => [filter, undefined]));

interface FilterSheetProps {
  criteria: JobCriteria;
  usualCurrency: string | null;
  onChange: (filters: JobCriteria) => void;
  onClose: () => void;
}

export function FilterSheet({ criteria, usualCurrency, onChange, onClose }: FilterSheetProps): ReactElement {
  const { control, submit } = useSchemaForm(filterForm, {
    defaultValues: {
      field: criteria.field ?? '',
      location: criteria.location ?? '',
      remote: criteria.remote ?? null,
      type: criteria.type ?? null,
      postedWithinDays: criteria.postedWithinDays ?? null,
      minPay: criteria.minPay ?? null,
      currency: criteria.currency ?? usualCurrency,
    },
  });

  function choose(filters: JobCriteria): void {
    onChange(filters);
    onClose();
  }
  const apply = submit((chosen) =>
    choose({
      ...Object.fromEntries(JOB_FILTERS.map((filter) => [filter, chosen[filter] ?? undefined])),
      currency: chosen.currency ?? usualCurrency ?? undefined,
    }),
  );

  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <>
          <Button label="Clear all" variant="secondary" onPress={() => choose(NO_FILTERS)} />
          <Button label="Show jobs" className="flex-1" onPress={apply} />
        </>
      }
    >
      <TextField
        control={control}
        name="field"
        label="Field"
        placeholder="Nursing, Carpentry, Design"
        suggest={(typed) => completeFilter('field', typed)}
        onSubmitEditing={apply}
      />
      <TextField
        control={control}
        name="location"
        label="Location"
        placeholder="Town or region"
        suggest={(typed) => completeFilter('location', typed)}
        onSubmitEditing={apply}
      />
      <LeastPayFields
        control={control}
        amount="minPay"
        currency="currency"
        usualCurrency={usualCurrency}
        hint="Hourly pay counts as full-time. Jobs that state no pay, or pay in another currency, are left out."
        onSubmitEditing={apply}
      />
      <ChoiceField control={control} name="remote" label="Workplace" options={WORKPLACES} />
      <ChoiceField control={control} name="type" label="Employment type" options={TYPES} />
      <ChoiceField control={control} name="postedWithinDays" label="Posted" options={AGES} />
    </Sheet>
  );
}
