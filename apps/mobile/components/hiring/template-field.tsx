import type { Decision } from '@rung/shared/applications';
import { MAX_DECISION_MESSAGE, PLACEHOLDER_HINT, teamTemplateInput } from '@rung/shared/hiring';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Button, ChipRow, ChoiceChip } from '@/components/kit';
import { FormError, TextField, useBoundField, type FieldProps } from '@/components/kit/fields';
import { askToConfirm, toast } from '@/lib/feedback';
import { useSchemaForm } from '@/lib/forms';
import { useTemplates, useTemplateWrite, type OfferedTemplate } from '@/lib/hiring/templates';

const templateName = teamTemplateInput.pick({ label: true });
const NO_MESSAGE: OfferedTemplate = { label: 'No message', text: '' };
const SMALL_LINK = { variant: 'ghost', size: 'small', className: '-ml-3.5 self-start' } as const;

interface OfTeam {
  orgId: string;
  decision: Decision;
}

function SaveForTeam({ orgId, decision, text }: OfTeam & { text: string }): ReactElement {
  const [naming, setNaming] = useState(false);
  const write = useTemplateWrite('save', orgId);
  const { control, submit, formState } = useSchemaForm(templateName, { defaultValues: { label: '' } });
  const save = submit(async ({ label }) => {
    await write.submit({ params: { orgId }, body: { decision, label, text } });
    toast(`Your team can now use “${label}”.`);
  });
  if (!naming)
    return (
      <Button
        {...SMALL_LINK}
        label="Save as a team template"
        icon="people-outline"
        onPress={() => setNaming(true)}
      />
    );
  return (
    <View className="gap-2 rounded-md border border-line p-3">
      <TextField
        control={control}
        name="label"
        label="Template name"
        hint="Use an existing name to replace that template."
        autoFocus
        onSubmitEditing={save}
      />
      <FormError control={control} />
      <Button
        label="Save template"
        variant="tinted"
        size="small"
        loading={formState.isSubmitting}
        onPress={save}
      />
    </View>
  );
}

function DeleteFromTeam({ orgId, id, label }: { orgId: string; id: string; label: string }): ReactElement {
  const remove = useTemplateWrite('remove', orgId);
  async function confirm(): Promise<void> {
    const question = {
      title: `Delete “${label}”?`,
      message: 'It goes for your whole team.',
      confirmLabel: 'Delete',
    };
    if (await askToConfirm({ ...question, destructive: true })) remove.send({ params: { id } });
  }
  return <Button {...SMALL_LINK} label="Delete this team template" icon="trash-outline" onPress={confirm} />;
}

/** The message that goes with a decision: one of the templates, edited or not, or none. */
export function TemplateField<Values extends FieldValues, Output>({
  control,
  name,
  orgId,
  decision,
}: Pick<FieldProps<Values, Output>, 'control' | 'name'> & OfTeam): ReactElement {
  const { value, onChange } = useBoundField<string, Values, Output>({ control, name });
  const templates = [...useTemplates(orgId)(decision), NO_MESSAGE];
  const text = value?.trim() ?? '';
  const chosen = templates.find((template) => template.text === text);
  return (
    <View className="gap-2">
      <View role="radiogroup" aria-label="Template">
        <ChipRow>
          {templates.map((template) => (
            <ChoiceChip
              key={template.id ?? template.label}
              role="radio"
              label={template.label}
              icon={template.id ? 'people-outline' : undefined}
              selected={template === chosen}
              onPress={() => onChange(template.text)}
            />
          ))}
        </ChipRow>
      </View>
      <TextField
        control={control}
        name={name}
        label="Message"
        optional
        lines={6}
        limit={MAX_DECISION_MESSAGE}
        hint={PLACEHOLDER_HINT}
      />
      {!chosen && <SaveForTeam orgId={orgId} decision={decision} text={text} />}
      {chosen?.id && <DeleteFromTeam orgId={orgId} id={chosen.id} label={chosen.label} />}
    </View>
  );
}
