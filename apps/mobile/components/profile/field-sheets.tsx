import { counted } from '@rung/shared/core';
import { fieldInput, fieldRoutes, type ProfessionalField } from '@rung/shared/profiles';
import { useState, type ReactElement } from 'react';
import { toastFailure } from '@/lib/api';
import { useSchemaForm } from '@/lib/forms';
import { useProfileWrite, type ProfileField } from '@/lib/profile';
import { suggestFields } from '@/lib/vocabulary';
import { Button, Sheet, Text } from '../kit';
import { FieldFrame, RadioList, TextField } from '../kit/fields';
import { FormSheet } from './form-sheet';

interface FieldNameSheetProps {
  /** Left out, the sheet adds a field. */
  field?: ProfessionalField;
  onSaved: (fieldId: string) => void;
  onClose: () => void;
}

export function FieldNameSheet({ field, onSaved, onClose }: FieldNameSheetProps): ReactElement {
  const form = useSchemaForm(fieldInput, { defaultValues: { name: field?.name ?? '' } });
  const add = useProfileWrite(fieldRoutes.add);
  const rename = useProfileWrite(fieldRoutes.rename);
  async function save(body: { name: string }): Promise<void> {
    const saved = await (field ? rename.submit({ params: { id: field.id }, body }) : add.submit({ body }));
    onSaved(saved.id);
  }
  return (
    <FormSheet title={field ? 'Rename field' : 'Add a field'} form={form} onSave={save} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label="Field name"
        hint="It has its own tab, and you choose a field each time you apply."
        autoFocus
        suggest={suggestFields}
      />
    </FormSheet>
  );
}

interface DeleteFieldSheetProps {
  field: ProfileField;
  others: ProfessionalField[];
  onClose: () => void;
}

export function DeleteFieldSheet({ field, others, onClose }: DeleteFieldSheetProps): ReactElement {
  const [moveTo, setMoveTo] = useState(others[0]?.id);
  const remove = useProfileWrite(fieldRoutes.remove);
  const confirm = (): Promise<void> =>
    remove.submit({ params: { id: field.id }, query: { moveTo } }).then(onClose, toastFailure);
  const { length } = field.entries;
  return (
    <Sheet
      title={`Delete ${field.name}?`}
      onClose={onClose}
      footer={
        <>
          <Button label="Keep it" variant="secondary" onPress={onClose} />
          <Button
            label="Delete field"
            variant="danger"
            className="flex-1"
            loading={remove.isPending}
            onPress={confirm}
          />
        </>
      }
    >
      <Text>
        {length > 0
          ? `Its ${counted(length, 'entry', 'entries')} will be deleted with it, for good.`
          : 'It has no entries.'}{' '}
        Applications that you have sent keep what they showed.
      </Text>
      <FieldFrame label="Move its recommendations and requests to">
        <RadioList
          label="Move its recommendations and requests to"
          options={others.map(({ id, name }) => ({ value: id, label: name }))}
          value={moveTo}
          onChange={setMoveTo}
        />
      </FieldFrame>
    </Sheet>
  );
}
