import { counted } from '@rung/shared/core';
import { publicLinks } from '@rung/shared/links';
import type { OrganizationPage } from '@rung/shared/organizations';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FollowButton } from '@/components/follows/follow-button';
import { ReplyShare } from '@/components/hiring/reply-share';
import { Avatar, Button, Card, ChipRow, IconButton, Prose, StatusPill, Text } from '@/components/kit';
import { showActions } from '@/lib/feedback';
import { openLink, shareLink } from '@/lib/files';
import { go } from '@/lib/navigation';
import { switchOrganization } from '@/lib/organizations';

interface OrganizationHeaderProps {
  organization: OrganizationPage;
  isAdmin: boolean;
}

function showMenu({ organization: { id: orgId, name }, isAdmin }: OrganizationHeaderProps): void {
  const manage = (): void => {
    switchOrganization(orgId);
    go('Vacancies');
  };
  showActions(name, [
    isAdmin && { label: 'Manage vacancies', icon: 'briefcase-outline', onPress: manage },
    {
      label: 'Share the public page',
      icon: 'share-outline',
      onPress: () => shareLink(publicLinks.organization(orgId), name),
    },
    !isAdmin && {
      label: 'Report',
      icon: 'flag-outline',
      onPress: () => go('Report', { targetType: 'organization', targetId: orgId }),
    },
  ]);
}

export function OrganizationHeader({ organization, isAdmin }: OrganizationHeaderProps): ReactElement {
  const { id: orgId, name, description, location, website, verified } = organization;
  return (
    <Card
      stripe="accent"
      corner={
        <IconButton
          label={`More for ${name}`}
          icon="ellipsis-horizontal"
          onPress={() => showMenu({ organization, isAdmin })}
        />
      }
    >
      <View className="flex-row items-center gap-3 pr-8">
        <Avatar name={name} url={organization.logoUrl} shape="square" size={64} />
        <View className="flex-1 gap-0.5">
          <Text variant="title" level={1}>
            {name}
          </Text>
          <Text variant="caption">
            {[location, counted(organization.followerCount, 'follower')].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      <ChipRow>
        {verified && <StatusPill label="Verified" tone="info" icon="checkmark-circle" />}
        <ReplyShare orgId={orgId} />
      </ChipRow>
      {description ? <Prose text={description} /> : null}
      <View className="mt-1 flex-row flex-wrap gap-2">
        <FollowButton targetType="org" targetId={orgId} name={name} following={organization.following} />
        {isAdmin && (
          <>
            <Button
              label="Edit"
              icon="create-outline"
              variant="secondary"
              size="small"
              onPress={() => go('EditOrganization', { orgId })}
            />
            <Button
              label="Team"
              icon="people-outline"
              variant="secondary"
              size="small"
              onPress={() => go('Team', { orgId })}
            />
          </>
        )}
        <Button
          label="Posts"
          icon="newspaper-outline"
          variant="secondary"
          size="small"
          onPress={() => go('Posts', { authorId: orgId })}
        />
        {website ? (
          <Button
            label="Website"
            icon="open-outline"
            variant="secondary"
            size="small"
            onPress={() => openLink(website)}
          />
        ) : null}
      </View>
    </Card>
  );
}
