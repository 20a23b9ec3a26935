import { cvChanges, cvRoutes, type SavedCv } from '@rung/shared/cvs';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCvWrite } from '@/lib/cvs';
import { askToConfirm, showActions } from '@/lib/feedback';
import { saveFile } from '@/lib/files';
import { useSchemaForm } from '@/lib/forms';
import { useMember } from '@/lib/session';
import { formatDay } from '@/lib/time';
import { formatBytes } from '@/lib/words';
import { Card, ChipRow, IconButton, IconTile, StatusPill, Text } from '../kit';
import { MultiChoiceField, TextField } from '../kit/fields';
import { FormSheet } from '../profile/form-sheet';

function CvSheet({
  cv: { id, name, defaultForFieldIds },
  onClose,
}: {
  cv: SavedCv;
  onClose: () => void;
}): ReactElement {
  const { fields } = useMember();
  const form = useSchemaForm(cvChanges, { defaultValues: { name, defaultForFieldIds } });
  const change = useCvWrite(cvRoutes.change);
  return (
    <FormSheet
      title="Edit CV"
      form={form}
      onSave={(body) => change.submit({ params: { id }, body })}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        hint="Only you see it. Employers see the file's own name."
      />
      <MultiChoiceField
        control={form.control}
        name="defaultForFieldIds"
        label="Default for"
        hint="It is attached for you when you apply with one of these fields."
        options={fields.map((field) => ({ value: field.id, label: field.name }))}
      />
    </FormSheet>
  );
}

export function CvCard({ cv }: { cv: SavedCv }): ReactElement {
  const [editing, setEditing] = useState(false);
  const remove = useCvWrite(cvRoutes.remove);
  const defaults = useMember().fields.filter(({ id }) => cv.defaultForFieldIds.includes(id));
  const when = cv.lastUsedAt ? `Last sent ${formatDay(cv.lastUsedAt)}` : `Added ${formatDay(cv.createdAt)}`;

  async function confirmRemoval(): Promise<void> {
    const question = {
      title: `Remove ${cv.name}?`,
      message: 'Employers keep any copy that you have sent them.',
    };
    if (await askToConfirm({ ...question, confirmLabel: 'Remove', destructive: true }))
      remove.send({ params: { id: cv.id } });
  }
  const offer = (): void =>
    showActions(cv.name, [
      { label: 'Rename or make default', icon: 'create-outline', onPress: () => setEditing(true) },
      { label: 'Download', icon: 'download-outline', onPress: () => saveFile(cv.url) },
      { label: 'Remove', icon: 'trash-outline', destructive: true, onPress: confirmRemoval },
    ]);

  return (
    <>
      <Card
        label={`Edit ${cv.name}`}
        onPress={() => setEditing(true)}
        corner={<IconButton label={`More for ${cv.name}`} icon="ellipsis-horizontal" onPress={offer} />}
      >
        <View className="flex-row items-center gap-3 pr-10">
          <IconTile name="document-text-outline" size={44} />
          <View className="flex-1">
            <Text variant="strong">{cv.name}</Text>
            <Text variant="caption">
              {[cv.fileName.split('.').at(-1)?.toUpperCase(), formatBytes(cv.bytes), when].join(' · ')}
            </Text>
          </View>
        </View>
        {defaults.length > 0 && (
          <ChipRow>
            {defaults.map(({ id, name }) => (
              <StatusPill key={id} tone="accent" icon="star" label={`Default for ${name}`} />
            ))}
          </ChipRow>
        )}
      </Card>
      {editing && <CvSheet cv={cv} onClose={() => setEditing(false)} />}
    </>
  );
}
