import { counted } from '@rung/shared/core';
import type { MemberProfile } from '@rung/shared/profiles';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { openLink } from '@/lib/files';
import { usePalette } from '@/lib/theme';
import { Avatar, Card, Chip, ChipRow, ChoiceChip, Prose, Text } from '../kit';

const MAX_LINK_LABEL = 36;

interface ProfileHeaderProps {
  profile: MemberProfile;
  /** Draws the ring around a member's own photo. */
  completion?: number;
  /** The buttons, which wrap in a row. */
  children: ReactNode;
}

function linkLabel(link: string): string {
  const bare = link.replace(/^https?:\/\/(www\.)?|\/$/g, '');
  return bare.length > MAX_LINK_LABEL ? `${bare.slice(0, MAX_LINK_LABEL)}…` : bare;
}

export function ProfileHeader({ profile, completion, children }: ProfileHeaderProps): ReactElement {
  const { accent } = usePalette();
  return (
    <Card flush>
      <LinearGradient
        colors={[accent, `${accent}40`]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={{ height: 64 }}
      />
      <View className="gap-3 px-4 pb-4">
        <View className="-mt-11 self-start rounded-full bg-card p-1">
          <Avatar name={profile.displayName} url={profile.photoUrl} size={76} completion={completion} />
        </View>
        <View className="-mt-1 gap-1">
          <Text variant="title" level={1}>
            {profile.displayName}
          </Text>
          {profile.headline ? <Text>{profile.headline}</Text> : null}
        </View>
        <ChipRow>
          {profile.location ? <Chip icon="location-outline" label={profile.location} /> : null}
          <Chip icon="people-outline" label={counted(profile.followerCount, 'follower')} />
        </ChipRow>
        {profile.summary ? <Prose text={profile.summary} /> : null}
        {profile.links.length > 0 && (
          <ChipRow>
            {profile.links.map((link) => (
              <ChoiceChip key={link} icon="link" label={linkLabel(link)} onPress={() => openLink(link)} />
            ))}
          </ChipRow>
        )}
        <View className="flex-row flex-wrap items-center gap-2">{children}</View>
      </View>
    </Card>
  );
}
