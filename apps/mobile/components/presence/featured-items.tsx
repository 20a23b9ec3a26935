import { type FeaturedItem, MAX_FEATURED } from '@rung/shared/presence';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { toastFailure } from '@/lib/api';
import { go } from '@/lib/navigation';
import { useFeaturable, useFeature, useFeatured } from '@/lib/presence';
import { useMember } from '@/lib/session';
import { Button, Card, IconRow, Loaded, SectionHeading, Sheet, Text } from '../kit';
import { SwitchRow } from '../kit/fields';
import { openingOf } from '../posts/opening';

const KIND_LABELS = { post: 'Post', achievement: 'Achievement' };

const nameOf = ({ kind, text }: FeaturedItem): string => (kind === 'post' ? openingOf(text) : text);

function ChooseSheet({ featured, onClose }: { featured: FeaturedItem[]; onClose: () => void }): ReactElement {
  const options = useFeaturable();
  const feature = useFeature(useMember().id);
  const [ids, setIds] = useState(featured.map(({ id }) => id));
  const save = (): Promise<void> => feature.submit({ body: { ids } }).then(onClose, toastFailure);
  return (
    <Sheet
      title="Feature on your profile"
      onClose={onClose}
      footer={<Button label="Save" className="flex-1" loading={feature.isPending} onPress={save} />}
    >
      <Loaded read={options} skeletonRows={1}>
        {({ items }) => (
          <>
            <Text tone="muted">
              {items.length > 0
                ? `Choose up to ${MAX_FEATURED}. They appear in the order that you turn them on.`
                : 'Write a post or add an achievement to your profile, and you can feature it here.'}
            </Text>
            {items.map((item) => (
              <SwitchRow
                key={item.id}
                label={nameOf(item)}
                hint={KIND_LABELS[item.kind]}
                value={ids.includes(item.id)}
                disabled={ids.length >= MAX_FEATURED && !ids.includes(item.id)}
                onChange={(on) => setIds(on ? [...ids, item.id] : ids.filter((id) => id !== item.id))}
              />
            ))}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}

/** What a member features, which they can change. With nothing featured it takes no room, unless it `invites` a choice. */
export function FeaturedItems({
  userId,
  invites = false,
}: {
  userId: string;
  invites?: boolean;
}): ReactElement | null {
  const own = useMember().id === userId;
  const items = useFeatured(userId).data?.items;
  const [choosing, setChoosing] = useState(false);
  if (!items || (items.length === 0 && !invites)) return null;
  const choose = (
    <Button
      label="Choose"
      spokenLabel="Choose what to feature"
      variant="ghost"
      size="small"
      className="-my-2.5 -mr-3"
      onPress={() => setChoosing(true)}
    />
  );
  return (
    <View className="gap-2">
      <SectionHeading title="Featured" action={own && choose} />
      <Card flush>
        {items.map((item) => (
          <IconRow
            key={item.id}
            icon={item.kind === 'post' ? 'newspaper-outline' : 'trophy-outline'}
            label={nameOf(item)}
            detail={item.detail ?? KIND_LABELS[item.kind]}
            onPress={item.kind === 'post' ? () => go('Post', { postId: item.id }) : undefined}
          />
        ))}
        {items.length === 0 && (
          <Text tone="muted" className="p-4">
            Put up to {MAX_FEATURED} posts or achievements at the top of your profile.
          </Text>
        )}
      </Card>
      {choosing && <ChooseSheet featured={items} onClose={() => setChoosing(false)} />}
    </View>
  );
}
