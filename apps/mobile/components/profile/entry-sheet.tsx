import { ENTRY_LENGTHS, entryInput, type EntryInput } from '@rung/shared/profiles';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { FILE_KINDS } from '@/lib/files';
import { useSchemaForm, type SchemaForm } from '@/lib/forms';
import { useOrganizationsNamed } from '@/lib/profile';
import { suggestSkills } from '@/lib/vocabulary';
import { ChipRow, ChoiceChip } from '../kit';
import { MonthField, TextField, UploadField } from '../kit/fields';
import { ENTRY_WORDS } from './entry-words';
import { FormSheet } from './form-sheet';

type EntryForm = SchemaForm<z.input<typeof entryInput>, EntryInput>;

const BLANK = {
  title: '',
  organization: null,
  orgId: null,
  startDate: null,
  endDate: null,
  description: null,
  fileUrl: null,
};

/** Picking an organization that is on Rung ties the entry to it, until the name is typed over. */
function EmployerField({
  form: { control, setValue },
  label,
}: {
  form: EntryForm;
  label: string;
}): ReactElement {
  const [typed, setTyped] = useState('');
  const orgId = useWatch({ control, name: 'orgId' });
  const offered = useOrganizationsNamed(typed);
  const write = (name: string, id: string | null): void => {
    setValue('organization', name);
    setValue('orgId', id);
    setTyped(id ? '' : name);
  };
  return (
    <>
      <TextField
        control={control}
        name="organization"
        label={label}
        optional
        hint={orgId ? 'On Rung. While you work there, it does not see that you are open to work.' : undefined}
        onChange={({ nativeEvent }) => write(nativeEvent.text, null)}
      />
      {offered.length > 0 && (
        <ChipRow>
          {offered.map(({ id, title }) => (
            <ChoiceChip key={id} label={title} icon="business-outline" onPress={() => write(title, id)} />
          ))}
        </ChipRow>
      )}
    </>
  );
}

interface EntrySheetProps {
  /** A new entry has only its kind. */
  entry: Pick<EntryInput, 'kind'> & Partial<EntryInput>;
  draftKey?: string;
  onSave: (entry: EntryInput) => unknown;
  onClose: () => void;
}

export function EntrySheet({ entry, ...sheet }: EntrySheetProps): ReactElement {
  const { kind } = entry;
  const words = ENTRY_WORDS[kind];
  const form = useSchemaForm(entryInput, { defaultValues: { ...BLANK, ...entry }, draftKey: sheet.draftKey });
  const optional = { control: form.control, optional: true };
  // An import may bring an end to a kind that has no input for one, and it must stay correctable.
  const endLabel = words.endDate ?? (entry.endDate ? 'Until' : undefined);
  return (
    <FormSheet {...sheet} form={form} title={`${entry.title ? 'Edit' : 'Add'} ${words.noun}`}>
      <TextField
        control={form.control}
        name="title"
        label={words.title}
        autoFocus={!entry.title}
        suggest={kind === 'skill' ? suggestSkills : undefined}
      />
      {words.organization &&
        (kind === 'experience' ? (
          <EmployerField form={form} label={words.organization} />
        ) : (
          <TextField {...optional} name="organization" label={words.organization} />
        ))}
      {words.startDate && <MonthField {...optional} name="startDate" label={words.startDate} />}
      {endLabel && <MonthField {...optional} name="endDate" label={endLabel} hint={words.endHint} />}
      {words.description && (
        <TextField
          {...optional}
          name="description"
          label={words.description}
          lines={4}
          limit={ENTRY_LENGTHS.description}
        />
      )}
      {kind === 'certificate' && (
        <UploadField
          {...optional}
          name="fileUrl"
          label="Image or PDF"
          hint="Any member can open it from your profile."
          accept={FILE_KINDS.certificate}
        />
      )}
    </FormSheet>
  );
}
