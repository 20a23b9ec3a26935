import { clearable } from '@rung/shared/core';
import {
  MAX_AD,
  OPPORTUNITY_STATUS_LABELS,
  opportunityRoutes,
  opportunityStatus,
  outsideFacts,
  type OpportunityDetail,
} from '@rung/shared/opportunities';
import { payInOrder } from '@rung/shared/vacancies';
import { format } from 'date-fns/format';
import { min } from 'date-fns/min';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Button, Card, Screen, SectionHeading } from '@/components/kit';
import {
  ChoiceField,
  DayField,
  FormError,
  NumberField,
  optionsFrom,
  TextField,
} from '@/components/kit/fields';
import { useWrite } from '@/lib/api';
import { toast } from '@/lib/feedback';
import { useSchemaForm } from '@/lib/forms';
import { goBack, goInstead } from '@/lib/navigation';
import { useMember } from '@/lib/session';
import { TRACKER_PATHS } from '@/lib/tracker';
import { PayUnitFields } from './pay-fields';

const dayOf = (time: string | Date): string => format(time, 'yyyy-MM-dd');

/** The form holds the day of applying; the server keeps an instant. */
const appliedDay = z.iso
  .date('Enter a date.')
  .refine((day) => day <= dayOf(new Date()), 'This date has not come yet.');
const jobForm = outsideFacts
  .extend({ status: opportunityStatus, appliedAt: clearable(appliedDay) })
  .check(payInOrder);
type JobValues = z.input<typeof jobForm>;

function valuesOf(job?: OpportunityDetail): JobValues {
  const {
    title = '',
    organization = '',
    status = 'submitted',
    salaryPeriod = 'year',
    appliedAt = new Date(),
  } = job ?? {};
  const { location = null, url = null, source = null, fieldName = null, description = null } = job ?? {};
  const { salaryMin = null, salaryMax = null, currency = null } = job ?? {};
  const pay = { salaryMin, salaryMax, currency, salaryPeriod };
  return {
    title,
    organization,
    status,
    location,
    url,
    source,
    fieldName,
    description,
    ...pay,
    appliedAt: appliedAt && dayOf(appliedAt),
  };
}

/** Adds a job that was found elsewhere, or with `job` edits one. */
export function OutsideJobForm({ job }: { job?: OpportunityDetail }): ReactElement {
  const { fields } = useMember();
  const initial = valuesOf(job);
  const form = useSchemaForm(jobForm, {
    draftKey: `outside-job/${job?.id ?? 'new'}`,
    defaultValues: initial,
  });
  const { control } = form;
  const [status, ad] = useWatch({ control, name: ['status', 'description'] });
  const create = useWrite(opportunityRoutes.create, {
    invalidates: TRACKER_PATHS,
    onSuccess: ({ id }) => goInstead('Opportunity', { opportunityId: id }),
  });
  const update = useWrite(opportunityRoutes.update, { invalidates: TRACKER_PATHS, onSuccess: goBack });
  const readAd = useWrite(opportunityRoutes.readAd, {
    invalidates: [],
    onSuccess(facts) {
      const found = (Object.keys(facts) as (keyof typeof facts)[]).filter((name) => facts[name] !== null);
      for (const name of found) form.setValue(name, facts[name], { shouldValidate: true });
      toast(
        facts.title
          ? 'Filled in from the ad. Check it before you save.'
          : 'Little could be read from this ad. Fill in the rest.',
      );
    },
  });

  const save = form.submit((_, { appliedAt: day, ...typed }) => {
    const isNewDay = day && typed.status !== 'saved' && (!job || day !== initial.appliedAt);
    const body = {
      ...typed,
      appliedAt: isNewDay ? min([`${day}T12:00`, new Date()]).toISOString() : undefined,
    };
    return job ? update.submit({ params: { id: job.id }, body }) : create.submit({ body });
  });

  const fieldNames = [
    ...new Set([...fields.map(({ name }) => name), ...(initial.fieldName ? [initial.fieldName] : [])]),
  ];
  const adCard = (
    <Card>
      <TextField
        control={control}
        name="description"
        label={job ? 'The ad' : 'Paste the ad'}
        optional
        lines={3}
        limit={MAX_AD}
        hint="It is kept for when the ad is taken down."
      />
      <Button
        label="Fill in from the ad"
        icon="sparkles-outline"
        variant="tinted"
        size="small"
        className="self-start"
        disabled={!ad?.trim()}
        loading={readAd.isPending}
        onPress={() => readAd.send({ body: { text: ad ?? '' } })}
      />
    </Card>
  );
  return (
    <Screen
      title={job ? 'Edit job' : 'Add a job'}
      subtitle={job ? undefined : 'For one that you found elsewhere. A title and an organization are enough.'}
      width="narrow"
      footer={
        <Button
          label={job ? 'Save' : 'Add job'}
          className="flex-1"
          loading={form.formState.isSubmitting}
          onPress={save}
        />
      }
    >
      <FormError control={control} />
      {!job && adCard}
      <Card>
        <View className="gap-4">
          <TextField control={control} name="title" label="Title" />
          <TextField control={control} name="organization" label="Organization" />
          {!job && (
            <ChoiceField
              control={control}
              name="status"
              label="Status"
              as="select"
              options={optionsFrom(OPPORTUNITY_STATUS_LABELS)}
            />
          )}
          {status !== 'saved' && <DayField control={control} name="appliedAt" label="Applied on" />}
        </View>
      </Card>
      <Card>
        <SectionHeading title="More, if you have it" />
        <View className="gap-4">
          <TextField control={control} name="url" label="Link" inputMode="url" autoCapitalize="none" />
          <TextField control={control} name="location" label="Location" />
          <View className="flex-row gap-3">
            <NumberField control={control} name="salaryMin" label="Pay from" className="flex-1" />
            <NumberField control={control} name="salaryMax" label="Pay to" className="flex-1" />
          </View>
          <PayUnitFields control={control} currency="currency" period="salaryPeriod" />
          <TextField
            control={control}
            name="source"
            label="Source"
            placeholder="Referral, job board, careers page"
            hint="Insights shows your reply rate by source and by field."
          />
          <ChoiceField
            control={control}
            name="fieldName"
            label="Your field"
            options={[
              ...fieldNames.map((name) => ({ value: name, label: name })),
              { value: null, label: 'None' },
            ]}
          />
        </View>
      </Card>
      {job && adCard}
    </Screen>
  );
}
