import { entryRoutes, type Entry, type EntryKind } from '@rung/shared/profiles';
import type { ReactElement } from 'react';
import { useProfileWrite } from '@/lib/profile';
import { EntrySheet } from './entry-sheet';

interface FieldEntrySheetProps {
  fieldId: string;
  kind: EntryKind;
  /** Left out, the sheet adds one. */
  entry?: Entry;
  onClose: () => void;
}

/** An entry's form, saving straight to the profile. */
export function FieldEntrySheet({ fieldId, kind, entry, onClose }: FieldEntrySheetProps): ReactElement {
  const write = useProfileWrite(entry ? entryRoutes.replace : entryRoutes.add);
  const id = entry?.id ?? fieldId;
  return (
    <EntrySheet
      entry={entry ?? { kind }}
      draftKey={`entry:${id}:${kind}`}
      onSave={(body) => write.submit({ params: { id }, body })}
      onClose={onClose}
    />
  );
}
