import { APPLICATION_STATUS_LABELS, type Application } from '@rung/shared/applications';
import { counted } from '@rung/shared/core';
import { MAX_STARS, teamNoteInput, type TeamNote, teamReviewRoutes } from '@rung/shared/hiring';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import {
  Avatar,
  Button,
  Card,
  Icon,
  IconButton,
  Loaded,
  Prose,
  SectionHeading,
  Text,
} from '@/components/kit';
import { FormError, TextField } from '@/components/kit/fields';
import { askToConfirm } from '@/lib/feedback';
import { useSchemaForm } from '@/lib/forms';
import { useTeamRecord, useTeamWrite } from '@/lib/hiring';
import { useMember } from '@/lib/session';
import { formatAgo } from '@/lib/time';
import { useKeys } from '@/lib/use-keys';

const STARS = Array.from({ length: MAX_STARS }, (_, place) => place + 1);

interface OfApplication {
  application: Application;
}

function OwnRating({ application, stars }: OfApplication & { stars: number }): ReactElement {
  const rate = useTeamWrite(teamReviewRoutes.rate, application);
  const give = (given: number): void =>
    rate.send({ params: { id: application.id }, body: { stars: given === stars ? null : given } });
  useKeys(Object.fromEntries(STARS.map((star) => [star, () => give(star)])));
  return (
    <View role="radiogroup" aria-label="Your rating" className="-ml-2 flex-row">
      {STARS.map((star) => (
        <Pressable
          key={star}
          role="radio"
          aria-label={counted(star, 'star')}
          aria-checked={star === stars}
          onPress={() => give(star)}
          className="h-11 w-11 items-center justify-center rounded-full hover:bg-accent/10 active:bg-accent/20"
        >
          <Icon
            name={star <= stars ? 'star' : 'star-outline'}
            size={26}
            tone={star <= stars ? 'warning' : 'input'}
          />
        </Pressable>
      ))}
    </View>
  );
}

function NoteForm({ application }: OfApplication): ReactElement {
  const add = useTeamWrite(teamReviewRoutes.addNote, application);
  const { control, submit, reset, formState } = useSchemaForm(teamNoteInput, {
    defaultValues: { text: '' },
    draftKey: `team-note/${application.id}`,
  });
  const written = useWatch({ control, name: 'text' }).trim() !== '';
  const save = submit(async (body) => {
    await add.submit({ params: { id: application.id }, body });
    reset({ text: '' });
  });
  return (
    <>
      <TextField control={control} name="text" label="Note for the team" lines={2} />
      <FormError control={control} />
      {written && (
        <Button
          label="Add note"
          size="small"
          className="self-end"
          loading={formState.isSubmitting}
          onPress={save}
        />
      )}
    </>
  );
}

function NoteRow({ application, note }: OfApplication & { note: TeamNote }): ReactElement {
  const remove = useTeamWrite(teamReviewRoutes.removeNote, application);
  const { author } = note;
  const own = useMember().id === author.id;
  async function confirmRemoval(): Promise<void> {
    if (await askToConfirm({ title: 'Delete this note?', confirmLabel: 'Delete', destructive: true })) {
      remove.send({ params: { id: application.id, noteId: note.id } });
    }
  }
  return (
    <View className="mt-1 flex-row gap-3">
      <Avatar name={author.displayName} url={author.photoUrl} size={28} />
      <View className="flex-1">
        <Text variant="small">
          {author.displayName} · {formatAgo(note.createdAt)}
        </Text>
        <Prose text={note.text} />
      </View>
      {own && (
        <IconButton label="Delete this note" icon="trash-outline" tone="muted" onPress={confirmRemoval} />
      )}
    </View>
  );
}

/** The team's ratings, notes and moves on an application. */
export function TeamCard({
  application,
  mask,
}: OfApplication & { mask: (text: string) => string }): ReactElement {
  const me = useMember().id;
  return (
    <Loaded read={useTeamRecord(application.id)} skeletonRows={1}>
      {({ notes, ratings, moves }) => (
        <Card>
          <SectionHeading
            title="Your team"
            action={<Text variant="small">Never shown to the applicant</Text>}
          />
          <OwnRating
            application={application}
            stars={ratings.find(({ author }) => author.id === me)?.stars ?? 0}
          />
          {ratings
            .filter(({ author }) => author.id !== me)
            .map(({ author, stars }) => (
              <Text key={author.id} variant="caption" tone="body">
                {author.displayName} gave {counted(stars, 'star')}
              </Text>
            ))}
          <NoteForm application={application} />
          {notes.map((note) => (
            <NoteRow key={note.id} application={application} note={{ ...note, text: mask(note.text) }} />
          ))}
          {moves.map(({ status, actorName, createdAt }) => (
            <Text key={status} variant="small">
              {APPLICATION_STATUS_LABELS[status]} by {actorName ?? 'a former admin'} · {formatAgo(createdAt)}
            </Text>
          ))}
        </Card>
      )}
    </Loaded>
  );
}
