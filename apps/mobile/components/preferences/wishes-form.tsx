import { type JobPreferences, MAX_PLACES, preferenceChanges } from '@rung/shared/preferences';
import { EMPLOYMENT_TYPE_LABELS } from '@rung/shared/vacancies';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { toast } from '@/lib/feedback';
import { useSchemaForm } from '@/lib/forms';
import { useChangePreferences, useUsualCurrency } from '@/lib/preferences';
import { LeastPayFields } from '../jobs/least-pay-fields';
import { Button, Card, Text } from '../kit';
import { FormError, MultiChoiceField, optionsFrom, SwitchField, TagsField } from '../kit/fields';

export function WishesForm({
  saved: { places, remote, types, minPay, currency },
}: {
  saved: JobPreferences;
}): ReactElement {
  const change = useChangePreferences();
  const usualCurrency = useUsualCurrency() ?? null;
  const { control, submit, formState } = useSchemaForm(preferenceChanges, {
    defaultValues: { places, remote, types, minPay, currency },
    draftKey: 'job-preferences',
  });
  const save = submit(async (body) => {
    await change.submit({
      body: { ...body, currency: body.minPay ? (body.currency ?? usualCurrency) : null },
    });
    toast('Preferences saved.');
  });
  return (
    <Card>
      <View className="gap-4">
        <Text variant="caption">
          These shape your suggested jobs. An employer sees places, remote and types only if they may see that
          you are open to work.
        </Text>
        <TagsField
          control={control}
          name="places"
          label="Places"
          placeholder="A town or city"
          limit={MAX_PLACES}
        />
        <SwitchField control={control} name="remote" label="Remote work" />
        <MultiChoiceField
          control={control}
          name="types"
          label="Types of work"
          hint="Choose none to see them all."
          options={optionsFrom(EMPLOYMENT_TYPE_LABELS)}
        />
        <LeastPayFields
          control={control}
          amount="minPay"
          currency="currency"
          usualCurrency={usualCurrency}
          hint="Only for you. No employer can read it or work it out."
          onSubmitEditing={save}
        />
        <FormError control={control} />
        <Button label="Save preferences" loading={formState.isSubmitting} onPress={save} />
      </View>
    </Card>
  );
}
