import { fieldRoutes, MAX_FIELDS } from '@rung/shared/profiles';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { exportActions } from '@/lib/cvs';
import { showActions, toast } from '@/lib/feedback';
import { swappedIds, useProfileWrite, type ProfileField } from '@/lib/profile';
import { Button, IconButton, SectionHeading } from '../kit';
import { DeleteFieldSheet, FieldNameSheet } from './field-sheets';
import { FieldTabs } from './field-tabs';

interface FieldToolsProps {
  fields: ProfileField[];
  field: ProfileField;
  onChoose: (fieldId: string) => void;
}

/** The editor's tabs, with all that can be done to a field as a whole. */
export function FieldTools({ fields, field, onChoose }: FieldToolsProps): ReactElement {
  const [sheet, setSheet] = useState<'add' | 'rename' | { deleting: ProfileField }>();
  const reorder = useProfileWrite(fieldRoutes.reorder);
  const close = (): void => setSheet(undefined);
  const place = fields.indexOf(field);
  const [before, after] = [fields[place - 1], fields[place + 1]];

  function swapWith(other: ProfileField): void {
    onChoose(field.id);
    reorder.send({ body: { ids: swappedIds(fields, field.id, other.id) } });
  }

  const add = (): unknown =>
    fields.length < MAX_FIELDS ? setSheet('add') : toast(`A profile holds up to ${MAX_FIELDS} fields.`);
  const remove = (): unknown =>
    fields.length > 1
      ? setSheet({ deleting: field })
      : toast('Your profile needs at least one field. Add another first.');
  const offer = (): void =>
    showActions(field.name, [
      { label: 'Rename', icon: 'create-outline', onPress: () => setSheet('rename') },
      before !== undefined && { label: 'Move left', icon: 'arrow-back', onPress: () => swapWith(before) },
      after !== undefined && { label: 'Move right', icon: 'arrow-forward', onPress: () => swapWith(after) },
      ...exportActions(field.id),
      { label: 'Delete', icon: 'trash-outline', destructive: true, onPress: remove },
    ]);

  return (
    <View className="gap-1">
      <SectionHeading
        title="Professional fields"
        action={<Button label="Add field" icon="add" variant="ghost" size="small" onPress={add} />}
      />
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <FieldTabs fields={fields} value={field.id} onChange={onChoose} />
        </View>
        <IconButton label={`More for ${field.name}`} icon="ellipsis-horizontal" onPress={offer} />
      </View>
      {typeof sheet === 'string' && (
        <FieldNameSheet field={sheet === 'rename' ? field : undefined} onSaved={onChoose} onClose={close} />
      )}
      {typeof sheet === 'object' && (
        <DeleteFieldSheet
          field={sheet.deleting}
          others={fields.filter(({ id }) => id !== sheet.deleting.id)}
          onClose={close}
        />
      )}
    </View>
  );
}
