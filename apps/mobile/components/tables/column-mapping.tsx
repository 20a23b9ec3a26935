import { isSettled, type TableChoices, type TableLayout } from '@rung/shared/tables';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, Button, Card, ChipRow, ChoiceChip, SectionHeading, Text } from '@/components/kit';
import { Select } from '@/components/kit/fields';

interface ColumnMappingProps {
  /** From the latest preview. */
  layout: TableLayout;
  choices: TableChoices;
  /** Preview again with these in the query. */
  onChange: (choices: TableChoices) => void;
}

const NO_COLUMN = '';

/** Shows which column feeds each field of an import, and asks what the file leaves open. */
export function ColumnMapping({ layout, choices, onChange }: ColumnMappingProps): ReactElement {
  const [editing, setEditing] = useState(!isSettled({ ...layout, questions: [] }));
  const options = [
    { value: NO_COLUMN, label: 'Leave out' },
    ...layout.columns.map(({ name, sample }) => ({ value: name, label: name, detail: sample })),
  ];
  const used = new Set(layout.fields.flatMap(({ columns }) => columns));
  const unused = layout.columns.filter(({ name, sample }) => sample && !used.has(name));

  function assign(field: string, column: string): void {
    const others = (choices.map ?? []).filter((mapping) => !mapping.startsWith(`${field}=`));
    onChange({ ...choices, map: [...others, `${field}=${column}`] });
  }

  return (
    <>
      {layout.questions.map(({ choice, message, answers }) => (
        <Card key={choice} stripe="warning">
          <Text variant="heading">Which is meant?</Text>
          <Text>{message} Your answer applies to the whole file.</Text>
          <ChipRow>
            {answers.map(({ value, label }) => (
              <ChoiceChip
                key={value}
                label={label}
                onPress={() => onChange({ ...choices, [choice]: value })}
              />
            ))}
          </ChipRow>
        </Card>
      ))}
      <Card>
        <SectionHeading
          title="Columns"
          action={
            <Button
              label={editing ? 'Done' : 'Change'}
              spokenLabel={editing ? 'Done with columns' : 'Change columns'}
              variant="ghost"
              size="small"
              className="-my-2 -mr-2"
              onPress={() => setEditing(!editing)}
            />
          }
        />
        {layout.fields.map(({ field, label, required, columns }) => {
          const missing = required && columns.length === 0;
          if (!editing && !missing && columns.length === 0) return null;
          return (
            <View key={field} className="gap-2">
              {missing && <Banner tone="warning" message={`Choose the column for ${label}.`} />}
              <View className="flex-row items-center gap-3">
                <Text variant="label" className="w-1/3">
                  {label}
                </Text>
                <View className="flex-1">
                  {editing || missing ? (
                    <Select
                      label={label}
                      options={options}
                      value={columns.length > 1 || missing ? null : (columns[0] ?? NO_COLUMN)}
                      placeholder={columns.join(' and ') || undefined}
                      invalid={missing}
                      onChange={(column) => assign(field, column)}
                    />
                  ) : (
                    <Text variant="caption" tone="body">
                      {columns.join(' and ')}
                    </Text>
                  )}
                </View>
              </View>
            </View>
          );
        })}
        {unused.length > 0 && (
          <Text variant="caption" className="mt-1">
            Not imported: {unused.map(({ name }) => name).join(', ')}
          </Text>
        )}
      </Card>
    </>
  );
}
