import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { clearDraft } from '@/lib/drafts';
import type { SchemaForm } from '@/lib/forms';
import { Button, Sheet } from '../kit';
import { FormError } from '../kit/fields';

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  form: SchemaForm<Values, Output>;
  /** Cancel discards this draft. Closing the sheet any other way keeps it. */
  draftKey?: string;
  onSave: (parsed: Output) => unknown;
  onClose: () => void;
  children: ReactNode;
}

/** A short form that closes once it has saved. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  form,
  draftKey,
  onSave,
  onClose,
  children,
}: FormSheetProps<Values, Output>): ReactElement {
  const save = form.submit(async (parsed) => {
    await onSave(parsed);
    onClose();
  });
  const cancel = (): void => {
    if (draftKey) clearDraft(draftKey);
    onClose();
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={cancel} />
          <Button label="Save" className="flex-1" loading={form.formState.isSubmitting} onPress={save} />
        </>
      }
    >
      {children}
      <FormError control={form.control} />
    </Sheet>
  );
}
