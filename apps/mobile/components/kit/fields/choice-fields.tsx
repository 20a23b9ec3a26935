import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { ChipRow, ChoiceChip } from '../chip';
import { Icon, IconTile, type IconName } from '../icon';
import { boxClasses } from '../input-box';
import { Sheet } from '../sheet';
import { Text } from '../text';
import { FieldFrame, useBoundField, type FieldProps } from './field-frame';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

type Choice = string | number | boolean | null;

/** Options from a record of labels, such as `EMPLOYMENT_TYPE_LABELS`. */
export function optionsFrom<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

interface ChooserProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One choice among a few, each with room to explain itself. */
export function RadioList<Value extends Choice>({
  label,
  options,
  value,
  onChange,
}: ChooserProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={`min-h-12 flex-row items-center gap-3 rounded-md border px-3 py-2.5 active:opacity-70 ${chosen ? 'border-accent bg-accent/5' : 'border-line bg-card hover:bg-field'}`}
          >
            {option.icon && <IconTile name={option.icon} />}
            <View className="flex-1">
              <Text variant="strong">{option.label}</Text>
              {option.detail ? <Text variant="caption">{option.detail}</Text> : null}
            </View>
            <Icon
              name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
              size={22}
              tone={chosen ? 'accent' : 'input'}
            />
          </Pressable>
        );
      })}
    </View>
  );
}

/** One choice among many, made in a sheet. */
export function Select<Value extends Choice>({
  placeholder = 'Choose',
  invalid,
  ...chooser
}: ChooserProps<Value> & { placeholder?: string; invalid?: boolean }): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = chooser.options.find((option) => option.value === chooser.value);
  const shown = chosen?.label ?? placeholder;
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${chooser.label}: ${shown}`}
        onPress={() => setOpen(true)}
        className={`${boxClasses({ invalid })} gap-2 px-3.5 active:opacity-70`}
      >
        <Text tone={chosen ? 'heading' : 'muted'} numberOfLines={1} className="flex-1">
          {shown}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Pressable>
      <Sheet title={chooser.label} open={open} onClose={() => setOpen(false)}>
        <RadioList
          {...chooser}
          onChange={(value) => {
            setOpen(false);
            chooser.onChange(value);
          }}
        />
      </Sheet>
    </>
  );
}

interface ChoiceOptions {
  options: readonly Option<Choice>[];
  /** Chips suit a few short options, a list those with details, and a select many. */
  as?: 'chips' | 'list' | 'select';
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  as = 'chips',
  ...frame
}: FieldProps<Values, Output> & ChoiceOptions): ReactElement {
  const { value, onChange, error } = useBoundField<Choice, Values, Output>({ control, name });
  const chooser = { label: frame.label, options, value, onChange };
  return (
    <FieldFrame {...frame} error={error}>
      {as === 'select' && <Select {...chooser} invalid={error !== undefined} />}
      {as === 'list' && <RadioList {...chooser} />}
      {as === 'chips' && (
        <View role="radiogroup" aria-label={frame.label}>
          <ChipRow>
            {options.map((option) => (
              <ChoiceChip
                key={String(option.value)}
                role="radio"
                label={option.label}
                icon={option.icon}
                selected={option.value === value}
                onPress={() => onChange(option.value)}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </FieldFrame>
  );
}

/** Any number of the options, as an array. */
export function MultiChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frame
}: FieldProps<Values, Output> & Pick<ChoiceOptions, 'options'>): ReactElement {
  const { value, onChange, error } = useBoundField<Choice[], Values, Output>({ control, name });
  const chosen = value ?? [];
  const toggle = (choice: Choice): void =>
    onChange(chosen.includes(choice) ? chosen.filter((other) => other !== choice) : [...chosen, choice]);
  return (
    <FieldFrame {...frame} error={error}>
      <ChipRow>
        {options.map((option) => (
          <ChoiceChip
            key={String(option.value)}
            role="checkbox"
            label={option.label}
            selected={chosen.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (on: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, which makes a target that a thumb can hit. */
export function SwitchRow({ label, hint, value, onChange, disabled = false }: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`min-h-11 flex-row items-center gap-3 rounded-sm active:opacity-70 ${disabled ? 'opacity-50' : ''}`}
    >
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <View
        className={`h-7 w-12 rounded-full p-0.5 ${value ? 'items-end bg-accent' : 'items-start bg-input'}`}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Pressable>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactElement {
  const { value, onChange, error } = useBoundField<boolean, Values, Output>({ control, name });
  return <SwitchRow label={label} hint={error ?? hint} value={value === true} onChange={onChange} />;
}
