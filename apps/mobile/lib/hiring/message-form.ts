import { decisionsInput } from '@rung/shared/hiring';
import { useEffect } from 'react';
import type { z } from 'zod';
import { useDraft } from '../drafts';
import { useSchemaForm, type SchemaForm } from '../forms';

const messageInput = decisionsInput.pick({ message: true });

/** Starts from the admin's latest wording under `key`, which stays for the next batch. */
export function useMessageForm(
  key: string,
  firstWording: string,
): SchemaForm<z.input<typeof messageInput>, z.output<typeof messageInput>> {
  const [message, keep] = useDraft(`decision-message/${key}`, firstWording);
  const form = useSchemaForm(messageInput, { defaultValues: { message } });
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => keep(values.message ?? '') }),
    [subscribe, keep],
  );
  return form;
}
