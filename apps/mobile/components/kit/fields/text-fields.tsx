import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { IconButton } from '../button';
import { InputBox, type InputBoxProps } from '../input-box';
import { FieldFrame, useBoundField, type FieldProps } from './field-frame';
import { Suggestions, type SuggestionSource } from './suggestions';

type InputOptions = Omit<
  InputBoxProps,
  'value' | 'onChangeText' | 'label' | 'className' | 'ref' | 'multiline'
> & { inputRef?: (input: TextInput | null) => void };

interface TextOptions extends InputOptions {
  /** Shows a counter. It never cuts off a paste: the schema refuses what is too long. */
  limit?: number;
  /** More than one makes it multi-line. */
  lines?: number;
  suggest?: SuggestionSource;
}

const LINE_HEIGHT = 24;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  optional,
  className,
  limit,
  lines = 1,
  suggest,
  inputRef,
  ...input
}: FieldProps<Values, Output> & TextOptions): ReactElement {
  const { value, onChange, onBlur, focusRef, error } = useBoundField<string, Values, Output>({
    control,
    name,
  });
  const [suggesting, setSuggesting] = useState(false);
  const text = value ?? '';
  const counter = limit
    ? `${text.length.toLocaleString('en-US')} / ${limit.toLocaleString('en-US')}`
    : undefined;
  const write = (next: string, typed: boolean): void => {
    onChange(next);
    setSuggesting(typed);
  };
  return (
    <FieldFrame {...{ label, hint, optional, className, error, counter }}>
      <InputBox
        ref={(box) => {
          focusRef(box);
          inputRef?.(box);
        }}
        label={label}
        value={text}
        onChangeText={(next) => write(next, true)}
        onBlur={onBlur}
        invalid={error !== undefined}
        multiline={lines > 1}
        style={lines > 1 && { minHeight: (lines + 1) * LINE_HEIGHT }}
        {...input}
      />
      {suggest && suggesting && (
        <Suggestions typed={text} source={suggest} taken={[text]} onPick={(picked) => write(picked, false)} />
      )}
    </FieldFrame>
  );
}

export function SecretField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & InputOptions,
): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          label={shown ? 'Hide characters' : 'Show characters'}
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          tone="muted"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

/** Reads "55,000", "55k" and "18,75" as people mean them. What is no number stays text, for the schema to refuse. */
function readNumber(typed: string): number | string | null {
  const plain = typed.replace(/\s|,(?=\d{3}(\D|$))/g, '').replace(',', '.');
  if (plain === '') return null;
  return /^-?(\d+\.?\d*|\.\d+)k?$/i.test(plain) ? Number(plain.replace(/k/i, 'e3')) : typed;
}

/** Its value is a number, or null while it is empty. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  optional,
  className,
  ...input
}: FieldProps<Values, Output> & Omit<InputOptions, 'inputRef'>): ReactElement {
  const {
    value = null,
    onChange,
    onBlur,
    focusRef,
    error,
  } = useBoundField<number | string, Values, Output>({ control, name });
  const [typed, setTyped] = useState('');
  return (
    <FieldFrame {...{ label, hint, optional, className, error }}>
      <InputBox
        ref={focusRef}
        label={label}
        inputMode="decimal"
        value={readNumber(typed) === value ? typed : String(value ?? '')}
        onChangeText={(next) => {
          setTyped(next);
          onChange(readNumber(next));
        }}
        onBlur={onBlur}
        invalid={error !== undefined}
        {...input}
      />
    </FieldFrame>
  );
}
