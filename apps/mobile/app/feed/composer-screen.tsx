import { MEDIA_LIMITS } from '@rung/shared/media';
import { MAX_POST_LENGTH, MAX_POST_PHOTOS, postText } from '@rung/shared/posts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Button, Card, Screen, Text } from '@/components/kit';
import { ChoiceField, FormError, TextField } from '@/components/kit/fields';
import { PickedFiles } from '@/components/posts/picked-files';
import { pickPhotos, pickVideo, type PickedFile } from '@/lib/files';
import { useSchemaForm } from '@/lib/forms';
import { useJoinedGroups } from '@/lib/groups';
import { go, goBack, goInstead } from '@/lib/navigation';
import { useCurrentOrganization } from '@/lib/organizations';
import { postDraftKey, publishPost, type PostDraft } from '@/lib/posts';
import { useMember } from '@/lib/session';

const composed = z
  .object({ text: postText, files: z.array(z.custom<PickedFile>()), groupId: z.string(), orgId: z.string() })
  .refine(({ text, files }) => text !== '' || files.length > 0, {
    path: ['text'],
    error: 'Write something, or add a photo or a video.',
  });

const asOption = ({ id, name }: { id: string; name: string }): { value: string; label: string } => ({
  value: id,
  label: name,
});

export default function ComposerScreen({ groupId = '' }: { groupId?: string }): ReactElement {
  const { displayName } = useMember();
  const groups = useJoinedGroups(100).items;
  const { organizations } = useCurrentOrganization();
  const draftKey = postDraftKey(groupId);
  const { control, submit, setValue } = useSchemaForm(composed, {
    defaultValues: { text: '', files: [], groupId, orgId: '' },
    draftKey,
  });
  const files = useWatch({ control, name: 'files' });
  const hasVideo = files.some(({ type }) => type === 'video');
  const attach = (more: (PickedFile | undefined)[]): void =>
    setValue('files', [...files, ...more.filter((file) => file !== undefined)]);

  // It leaves at once: the post shows as waiting where it will appear, with its upload's progress.
  function publish(draft: PostDraft): { status: 'waiting' } {
    void publishPost(draft, draftKey);
    if (!draft.groupId) go('Feed');
    else if (draft.groupId === groupId) goBack();
    else goInstead('Group', { groupId: draft.groupId });
    return { status: 'waiting' };
  }

  return (
    <Screen
      eyebrow="Feed"
      title="Write a post"
      footer={<Button label="Publish" className="flex-1" onPress={submit(publish)} />}
    >
      <Card>
        <View className="gap-4">
          <TextField
            control={control}
            name="text"
            label="Post"
            placeholder="What have you been working on?"
            lines={8}
            autoFocus
            limit={MAX_POST_LENGTH}
          />
          <PickedFiles
            files={files}
            onRemove={(removed) =>
              setValue(
                'files',
                files.filter((file) => file !== removed),
              )
            }
          />
          <View className="flex-row flex-wrap gap-2">
            <Button
              label="Add photos"
              icon="images-outline"
              variant="secondary"
              size="small"
              disabled={hasVideo || files.length >= MAX_POST_PHOTOS}
              onPress={async () => attach(await pickPhotos(MAX_POST_PHOTOS - files.length))}
            />
            <Button
              label="Add a video"
              icon="videocam-outline"
              variant="secondary"
              size="small"
              disabled={files.length > 0}
              onPress={async () => attach([await pickVideo()])}
            />
          </View>
          <Text variant="caption" className="-mt-2">
            Up to {MAX_POST_PHOTOS} photos, or one video of up to {MEDIA_LIMITS.videoSeconds / 60} minutes.
          </Text>
          {organizations.length > 0 && (
            <ChoiceField
              control={control}
              name="orgId"
              label="Post as"
              as="select"
              options={[{ value: '', label: displayName }, ...organizations.map(asOption)]}
            />
          )}
          {groups.length > 0 && (
            <ChoiceField
              control={control}
              name="groupId"
              label="Post to"
              as="select"
              options={[{ value: '', label: 'The Feed' }, ...groups.map(asOption)]}
            />
          )}
          <FormError control={control} />
        </View>
      </Card>
    </Screen>
  );
}
