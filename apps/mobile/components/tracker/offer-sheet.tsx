import { offerInput, type Offer } from '@rung/shared/opportunities';
import type { Pay } from '@rung/shared/vacancies';
import type { ComponentProps, ReactElement } from 'react';
import type { z } from 'zod';
import { DateTimeField, DayField, NumberField, TextField } from '@/components/kit/fields';
import { useSchemaForm } from '@/lib/forms';
import { PayUnitFields } from './pay-fields';
import { RecordSheet } from './record-sheet';

interface OfferSheetProps extends Pick<
  ComponentProps<typeof RecordSheet>,
  'title' | 'saveLabel' | 'onDelete' | 'onClose'
> {
  offer?: Offer;
  /** The ad's pay, whose currency and period a new offer starts from. */
  advertised?: Pay;
  draftKey: string;
  onSave: (terms: z.input<typeof offerInput>) => Promise<unknown>;
}

/** An offer's terms, whether an employer makes it or a member writes it down. */
export function OfferSheet({ offer, advertised, draftKey, onSave, ...sheet }: OfferSheetProps): ReactElement {
  const form = useSchemaForm(offerInput, {
    draftKey,
    defaultValues: offer ?? {
      currency: advertised?.currency ?? '',
      period: advertised?.salaryPeriod ?? 'year',
      startDate: null,
      deadline: null,
      note: null,
    },
  });
  const { control } = form;
  return (
    <RecordSheet {...sheet} form={form} onSave={(_, typed) => onSave(typed)}>
      <NumberField control={control} name="amount" label="Pay" />
      <PayUnitFields control={control} currency="currency" period="period" />
      <DayField control={control} name="startDate" label="Start date" optional />
      <DateTimeField control={control} name="deadline" label="Answer by" optional />
      <TextField control={control} name="note" label="Benefits and other terms" optional lines={3} />
    </RecordSheet>
  );
}
