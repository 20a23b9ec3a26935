import type { MemberProfile } from '@rung/shared/profiles';
import { useState, type ReactElement } from 'react';
import { RecentPosts } from '@/components/posts/recent-posts';
import { FeaturedItems } from '@/components/presence/featured-items';
import { go } from '@/lib/navigation';
import { fieldOf, useMemberProfile, useStrength, type ProfileField } from '@/lib/profile';
import { useMember } from '@/lib/session';
import { EmptyCard, Loaded, Screen } from '../kit';
import { FieldTabs } from './field-tabs';
import { FieldView } from './field-view';
import { MemberActions, OwnProfileActions } from './profile-actions';
import { ProfileHeader } from './profile-header';
import { StrengthCard } from './strength-card';

interface ViewProps {
  profile: MemberProfile;
  field: ProfileField;
  onChooseField: (fieldId: string) => void;
}

function OwnProfile({ profile, field, onChooseField }: ViewProps): ReactElement {
  const strength = useStrength(profile, field);
  return (
    <>
      <ProfileHeader profile={profile} completion={strength.fraction}>
        <OwnProfileActions fieldId={field.id} />
      </ProfileHeader>
      <FeaturedItems userId={profile.id} />
      <FieldTabs fields={profile.fields} value={field.id} onChange={onChooseField} />
      <StrengthCard field={field} strength={strength} />
      {field.entries.length === 0 && (
        <EmptyCard
          icon="document-text-outline"
          title="Start from your CV"
          message="Rung reads your jobs, skills and qualifications from a CV or LinkedIn's archive, so you need not type them."
          action={{ label: 'Import a CV', onPress: () => go('ProfileImport') }}
        />
      )}
      <FieldView field={field} />
      <RecentPosts authorId={profile.id} />
    </>
  );
}

function OthersProfile({
  profile,
  field,
  onChooseField,
}: Omit<ViewProps, 'field'> & Partial<ViewProps>): ReactElement {
  return (
    <>
      <ProfileHeader profile={profile}>
        <MemberActions member={profile} />
      </ProfileHeader>
      <FeaturedItems userId={profile.id} />
      {field && <FieldTabs fields={profile.fields} value={field.id} onChange={onChooseField} />}
      {!field?.entries.length && (
        <EmptyCard
          icon="document-text-outline"
          title="Nothing here yet"
          message={`${profile.displayName} has not filled this in. Follow them to see their posts.`}
        />
      )}
      {field && <FieldView field={field} />}
      <RecentPosts authorId={profile.id} />
    </>
  );
}

/** `fieldId` is the tab to open first. */
export function MemberProfileView({ userId, fieldId }: { userId: string; fieldId?: string }): ReactElement {
  const read = useMemberProfile(userId);
  const isOwn = useMember().id === userId;
  const [chosenId, setChosenId] = useState(fieldId);
  return (
    <Screen onRefresh={read.refetch}>
      <Loaded read={read}>
        {(profile) => {
          const field = fieldOf(profile, chosenId);
          const view = { profile, onChooseField: setChosenId };
          return isOwn && field ? (
            <OwnProfile {...view} field={field} />
          ) : (
            <OthersProfile {...view} field={field} />
          );
        }}
      </Loaded>
    </Screen>
  );
}
