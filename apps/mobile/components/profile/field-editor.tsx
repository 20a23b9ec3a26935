import { ENTRY_KIND_HEADINGS, ENTRY_KINDS, type Entry, type EntryKind } from '@rung/shared/profiles';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { ProfileField } from '@/lib/profile';
import { Button, Card, Chip, ChipRow, ChoiceChip, IconButton, Text } from '../kit';
import { EntrySummary } from './entry-summary';
import { ENTRY_WORDS } from './entry-words';
import { FieldEntrySheet } from './field-entry-sheet';
import { useEntryMenu } from './use-entry-menu';

interface EntryListProps {
  entries: Entry[];
  onEdit: (entry: Entry) => void;
  onMenu: (entry: Entry) => void;
}

function SkillChips({ entries, onMenu }: EntryListProps): ReactElement {
  return (
    <View className="px-4 pb-3">
      <ChipRow>
        {entries.map((entry) => (
          <ChoiceChip
            key={entry.id}
            label={entry.title}
            trailingIcon="chevron-down"
            onPress={() => onMenu(entry)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

function EntryRows({ entries, onEdit, onMenu }: EntryListProps): ReactElement[] {
  return entries.map((entry) => (
    <View key={entry.id} className="flex-row items-center border-t border-line pr-2">
      <View className="min-h-11 flex-1 flex-row px-4 py-3">
        <Pressable
          role="button"
          aria-label={`Edit ${entry.title}`}
          onPress={() => onEdit(entry)}
          className="absolute inset-0 z-10 hover:bg-accent/5 active:bg-accent/10"
        />
        <EntrySummary entry={entry}>
          {entry.fileUrl ? <Chip icon="attach" label="File attached" /> : null}
        </EntrySummary>
      </View>
      <IconButton
        label={`More for ${entry.title}`}
        icon="ellipsis-horizontal"
        onPress={() => onMenu(entry)}
      />
    </View>
  ));
}

export function FieldEditor({
  field,
  fields,
}: {
  field: ProfileField;
  fields: ProfileField[];
}): ReactElement {
  const [editing, setEditing] = useState<{ kind: EntryKind; entry?: Entry }>();
  const onEdit = (entry: Entry): void => setEditing({ kind: entry.kind, entry });
  const onMenu = useEntryMenu(field, fields, onEdit);
  return (
    <>
      {ENTRY_KINDS.map((kind) => {
        const entries = field.entries.filter((entry) => entry.kind === kind);
        const List = kind === 'skill' ? SkillChips : EntryRows;
        return (
          <Card key={kind} flush>
            <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
              <View className="flex-1">
                <Text variant="heading" level={2}>
                  {ENTRY_KIND_HEADINGS[kind]}
                </Text>
                {entries.length === 0 && <Text variant="caption">{ENTRY_WORDS[kind].prompt}</Text>}
              </View>
              <Button
                label="Add"
                spokenLabel={`Add ${ENTRY_WORDS[kind].noun}`}
                icon="add"
                variant="ghost"
                size="small"
                onPress={() => setEditing({ kind })}
              />
            </View>
            {entries.length > 0 && <List entries={entries} onEdit={onEdit} onMenu={onMenu} />}
          </Card>
        );
      })}
      {editing && <FieldEntrySheet {...editing} fieldId={field.id} onClose={() => setEditing(undefined)} />}
    </>
  );
}
