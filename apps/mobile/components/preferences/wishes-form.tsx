import { type JobPreferences, MAX_PLACES, preferenceChanges } from '@rung/shared/preferences';
import { EMPLOYMENT_TYPE_LABELS } from '@rung/shared/vacancies';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { toast } from '@/lib/feedback';
import { useSchemaForm } from '@/lib/forms';
import { useChangePreferences } from '@/lib/preferences';
import { Button, Card, Text } from '../kit';
import { FormError, MultiChoiceField, NumberField, optionsFrom, SwitchField, TagsField } from '../kit/fields';

export function WishesForm({
  saved: { places, remote, types, minPay },
}: {
  saved: JobPreferences;
}): ReactElement {
  const change = useChangePreferences();
  const { control, submit, formState } = useSchemaForm(preferenceChanges, {
    defaultValues: { places, remote, types, minPay },
    draftKey: 'job-preferences',
  });
  const save = submit(async (body) => {
    await change.submit({ body });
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
        <NumberField
          control={control}
          name="minPay"
          label="Minimum pay a year"
          hint="Only for you. No employer can read it or work it out."
          optional
        />
        <FormError control={control} />
        <Button label="Save preferences" loading={formState.isSubmitting} onPress={save} />
      </View>
    </Card>
  );
}
