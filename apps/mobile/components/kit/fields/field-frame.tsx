import type { ReactElement, ReactNode } from 'react';
import {
  useController,
  useFormState,
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '../banner';
import { Text } from '../text';

export interface Labelled {
  label: string;
  hint?: string;
  /** Says so beside the label. */
  optional?: boolean;
  className?: string;
}

export interface FieldProps<Values extends FieldValues, Output> extends Labelled {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface BoundField<Value> {
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
  onBlur: () => void;
  focusRef: RefCallBack;
  error: string | undefined;
}

/** A list's error may sit on one of its items. */
function firstMessage(error: unknown): string | undefined {
  if (Array.isArray(error)) return error.map(firstMessage).find(Boolean);
  return (error as { message?: string } | undefined)?.message;
}

export function useBoundField<Value, Values extends FieldValues, Output>({
  control,
  name,
}: Pick<FieldProps<Values, Output>, 'control' | 'name'>): BoundField<Value> {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState,
  } = useController({ control, name });
  return { value, onChange, onBlur, focusRef: ref, error: firstMessage(fieldState.error) };
}

interface FieldFrameProps extends Labelled {
  error?: string;
  counter?: string;
  children: ReactNode;
}

/** The label, hint and error around any input. */
export function FieldFrame({
  label,
  hint,
  optional,
  error,
  counter,
  children,
  className = '',
}: FieldFrameProps): ReactElement {
  return (
    <View className={`gap-1.5 ${className}`}>
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {optional && <Text variant="small">Optional</Text>}
        {counter ? (
          <Text variant="small" className="ml-auto">
            {counter}
          </Text>
        ) : null}
      </View>
      {children}
      {error ? (
        <Text role="alert" variant="caption" weight="medium" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

/** Why a save failed, when the reason belongs to no one field. Every form needs one, near its button. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: Pick<FieldProps<Values, Output>, 'control'>): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner tone="danger" icon="alert-circle" message={message} /> : null;
}
