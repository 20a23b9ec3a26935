import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { failureMessage, Refusal } from './api';
import { clearDraft, readDraft, saveDraft } from './drafts';

export interface SchemaForm<Values extends FieldValues, Output> extends UseFormReturn<
  Values,
  unknown,
  Output
> {
  /**
   * Makes a button's `onPress`. `save` gets the parsed values, and the raw ones, which are what a route's body takes.
   * If it throws, the reasons appear beside their fields, and any other in `<FormError>`.
   */
  submit: (save: (parsed: Output, typed: Values) => unknown) => () => void;
}

interface SchemaFormOptions<Values> {
  defaultValues: DefaultValues<Values>;
  /** Keeps what is typed on the device under this key, until a save succeeds. */
  draftKey?: string;
}

export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  { defaultValues, draftKey }: SchemaFormOptions<NoInfer<Values>>,
): SchemaForm<Values, Output> {
  const draft = draftKey ? (readDraft(draftKey) as Partial<Values> | undefined) : undefined;
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: { ...defaultValues, ...draft },
  });

  useEffect(() => {
    if (!draftKey) return;
    return form.subscribe({
      formState: { values: true },
      // The event's own values may predate a field that another subscriber has just filled in.
      callback: ({ name }) => name !== undefined && saveDraft(draftKey, form.getValues()),
    });
  }, [form, draftKey]);

  function showFailure(error: unknown): void {
    const fields = Object.entries(error instanceof Refusal ? error.fields : {});
    const placed = fields.filter(([name]) => get(form.getValues(), name) !== undefined);
    for (const [name, message] of placed)
      form.setError(name as Path<Values>, { message }, { shouldFocus: true });
    if (placed.length === 0) form.setError('root', { message: failureMessage(error) });
  }

  const submit: SchemaForm<Values, Output>['submit'] = (save) => () =>
    void form.handleSubmit(async (parsed) => {
      const saved = JSON.stringify(draftKey && readDraft(draftKey));
      try {
        const result = await save(parsed, form.getValues());
        // The outbox looks after the draft of what it was given, and hands it back on a refusal.
        const refused = (result as { status?: unknown } | undefined)?.status === 'refused';
        if (draftKey && !refused && saved === JSON.stringify(readDraft(draftKey))) clearDraft(draftKey);
      } catch (error) {
        showFailure(error);
      }
    })();

  return { ...form, submit };
}
