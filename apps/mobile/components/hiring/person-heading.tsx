import type { MemberSummary } from '@rung/shared/profiles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Text } from '@/components/kit';
import { useShownPerson } from '@/lib/hiring/hidden-names';

interface PersonHeadingProps {
  person: MemberSummary;
  detail: string;
  /** Makes it the heading of a page, in full. Without it, it tops a card, a line for each part. */
  level?: 1 | 2;
}

/** An applicant's or a candidate's photo, name and headline, with room for a card's corner. */
export function PersonHeading({ person, detail, level }: PersonHeadingProps): ReactElement {
  const { displayName, photoUrl, headline } = useShownPerson(person);
  const lines = level ? undefined : 1;
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={displayName} url={photoUrl} size={level ? 52 : 40} />
      <View className="flex-1">
        <Text variant={level ? 'title' : 'heading'} level={level} numberOfLines={lines} className="pr-8">
          {displayName}
        </Text>
        {headline ? (
          <Text variant={level ? 'body' : 'caption'} tone="body" numberOfLines={lines}>
            {headline}
          </Text>
        ) : null}
        <Text variant={level ? 'caption' : 'small'} numberOfLines={lines}>
          {detail}
        </Text>
      </View>
    </View>
  );
}
