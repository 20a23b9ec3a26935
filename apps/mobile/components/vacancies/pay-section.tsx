import { asYearlyPay, currencyCode, formatPay, parseTypedPay, PAY_PERIODS } from '@rung/shared/vacancies';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '@/components/kit';
import { ChoiceField, TextField } from '@/components/kit/fields';
import type { AdForm } from '@/lib/vacancies';
import { FormSection } from './form-section';

const PERIOD_OPTIONS = PAY_PERIODS.map((value) => ({
  value,
  label: value.charAt(0).toUpperCase() + value.slice(1),
}));

export function PaySection({ form: { control, subscribe, setValue } }: { form: AdForm }): ReactElement {
  const [typed, currency, salaryPeriod = 'year'] = useWatch({
    control,
    name: ['pay', 'currency', 'salaryPeriod'],
  });

  // Typing "£18.75 an hour" fills in the other two fields.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, values }) {
          const said = name === 'pay' ? parseTypedPay(values.pay) : null;
          if (said?.salaryPeriod) setValue('salaryPeriod', said.salaryPeriod);
          const anyDollar =
            said?.currency === 'USD' &&
            values.currency?.toUpperCase().endsWith('D') &&
            !/usd/i.test(values.pay);
          if (said?.currency && !anyDollar) setValue('currency', said.currency);
        },
      }),
    [subscribe, setValue],
  );

  const range = parseTypedPay(typed);
  const pay = range && { ...range, salaryPeriod, currency: currencyCode.safeParse(currency).data ?? null };
  const yearly = pay && salaryPeriod !== 'year' ? `${formatPay(asYearlyPay(pay))} at full time` : undefined;
  return (
    <FormSection title="Pay">
      <View className="flex-row gap-3">
        <TextField
          control={control}
          name="pay"
          label="Amount or range"
          placeholder="55-70k"
          autoCapitalize="none"
          className="flex-1"
        />
        <TextField
          control={control}
          name="currency"
          label="Currency"
          placeholder="e.g. USD"
          autoCapitalize="characters"
          className="w-28"
        />
      </View>
      <ChoiceField control={control} name="salaryPeriod" label="Per" options={PERIOD_OPTIONS} />
      {pay ? (
        <Banner icon="checkmark-circle" tone="success" title={formatPay(pay) ?? undefined} message={yearly} />
      ) : (
        <Banner
          icon="cash"
          tone="warning"
          title="State the pay"
          message="Without it, this vacancy is left out whenever someone filters by pay."
        />
      )}
    </FormSection>
  );
}
