import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button, Sheet } from '@/components/kit';
import { FormError } from '@/components/kit/fields';
import type { SchemaForm } from '@/lib/forms';

interface RecordSheetProps<Values extends FieldValues, Output> {
  title: string;
  form: SchemaForm<Values, Output>;
  saveLabel?: string;
  /** If it throws, the sheet stays open and says why. */
  onSave: (parsed: Output, typed: Values) => Promise<unknown>;
  onDelete?: () => unknown;
  onClose: () => void;
  children: ReactNode;
}

/** A short form for one of the tracker's records. */
export function RecordSheet<Values extends FieldValues, Output>({
  title,
  form,
  saveLabel = 'Save',
  onSave,
  onDelete,
  onClose,
  children,
}: RecordSheetProps<Values, Output>): ReactElement {
  const save = form.submit(async (parsed, typed) => {
    const outcome = await onSave(parsed, typed);
    onClose();
    return outcome;
  });
  function remove(): void {
    onClose();
    onDelete?.();
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {onDelete && <Button label="Delete" variant="danger" onPress={remove} />}
          <Button label={saveLabel} className="flex-1" loading={form.formState.isSubmitting} onPress={save} />
        </>
      }
    >
      {children}
      <FormError control={form.control} />
    </Sheet>
  );
}
