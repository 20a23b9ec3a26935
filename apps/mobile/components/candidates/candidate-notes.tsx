import { candidateNoteInput, MAX_CANDIDATE_NOTE_LENGTH } from '@rung/shared/candidates';
import type { MemberSummary } from '@rung/shared/profiles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCandidateNotes, useNoteWrite } from '@/lib/candidates';
import { askToConfirm } from '@/lib/feedback';
import { useSchemaForm } from '@/lib/forms';
import { useNameMask } from '@/lib/hiring/hidden-names';
import { useMember } from '@/lib/session';
import { formatAgo } from '@/lib/time';
import { Button, Card, ErrorCard, IconButton, Text } from '../kit';
import { FormError, TextField } from '../kit/fields';

export function CandidateNotes({ orgId, member }: { orgId: string; member: MemberSummary }): ReactElement {
  const userId = member.id;
  const mask = useNameMask(member);
  const me = useMember();
  const notes = useCandidateNotes(orgId, userId);
  const add = useNoteWrite('add', orgId);
  const remove = useNoteWrite('remove', orgId);
  const { control, submit, reset, formState } = useSchemaForm(candidateNoteInput, {
    defaultValues: { text: '' },
    draftKey: `candidate-note/${orgId}/${userId}`,
  });
  const save = submit(async (body) => {
    await add.submit({ params: { orgId, userId }, body });
    reset({ text: '' });
  });

  async function confirmDeleting(id: string): Promise<void> {
    if (await askToConfirm({ title: 'Delete this note?', confirmLabel: 'Delete', destructive: true }))
      remove.send({ params: { id } });
  }

  return (
    <Card>
      <Text variant="heading" level={2}>
        Team notes
      </Text>
      {notes.error && <ErrorCard error={notes.error} onRetry={notes.refetch} />}
      {notes.items.map(({ id, authorId, authorName, text, createdAt }) => (
        <View key={id} className="flex-row items-start rounded-md bg-field py-2 pl-3">
          <View className="flex-1 pr-3">
            <Text selectable>{mask(text)}</Text>
            <Text variant="small">
              {authorName} · {formatAgo(createdAt)}
            </Text>
          </View>
          {authorId === me.id && (
            <IconButton
              label="Delete note"
              icon="trash-outline"
              tone="muted"
              onPress={() => confirmDeleting(id)}
            />
          )}
        </View>
      ))}
      {notes.hasMore && (
        <Button label="Show earlier notes" variant="ghost" size="small" onPress={notes.loadMore} />
      )}
      <TextField
        control={control}
        name="text"
        label="New note"
        hint="Only your organization's admins can read it."
        lines={2}
        limit={MAX_CANDIDATE_NOTE_LENGTH}
      />
      <FormError control={control} />
      <Button
        label="Add note"
        variant="tinted"
        size="small"
        className="self-start"
        loading={formState.isSubmitting}
        onPress={save}
      />
    </Card>
  );
}
