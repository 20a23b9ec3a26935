import type { Group } from '@rung/shared/groups';
import { useState, type ReactElement, type ReactNode } from 'react';
import { describeGroup } from '@/components/groups/group-card';
import { GroupMemberRow } from '@/components/groups/group-member-row';
import { MembershipButton } from '@/components/groups/membership-button';
import { Loaded, PagedList, Prose, Screen, ScreenHeading, SegmentedTabs } from '@/components/kit';
import { isFinal } from '@/lib/api';
import { PostCard } from '@/components/posts/post-card';
import { PostStarter } from '@/components/posts/post-starter';
import { useGroup, useGroupMembers } from '@/lib/groups';
import { useGroupPosts } from '@/lib/posts';

const TABS = [
  { value: 'posts', label: 'Posts' },
  { value: 'members', label: 'Members' },
] as const;

interface TabProps {
  group: Group;
  header: ReactNode;
}

function PostsTab({ group, header }: TabProps): ReactElement {
  return (
    <PagedList
      list={useGroupPosts(group.id)}
      keyOf={({ id }) => id}
      renderItem={(post) => <PostCard post={post} inGroup />}
      header={
        <>
          {header}
          {group.role && <PostStarter groupId={group.id} />}
        </>
      }
      empty={{
        icon: 'newspaper-outline',
        title: 'No posts yet',
        message: group.role ? 'Start the first discussion.' : 'Join the group to start a discussion.',
      }}
    />
  );
}

function MembersTab({ group, header }: TabProps): ReactElement {
  return (
    <PagedList
      list={useGroupMembers(group.id)}
      keyOf={({ id }) => id}
      renderItem={(member) => <GroupMemberRow group={group} member={member} />}
      header={header}
      empty={{
        icon: 'people-outline',
        title: 'No members',
        message: 'Whoever joins next will own this group.',
      }}
    />
  );
}

export default function GroupScreen({ groupId }: { groupId: string }): ReactElement {
  const read = useGroup(groupId);
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('posts');
  const Tab = tab === 'posts' ? PostsTab : MembersTab;
  return (
    <Screen scroll={!read.data || isFinal(read.error)}>
      <Loaded read={read}>
        {(group) => (
          <Tab
            group={group}
            header={
              <>
                <ScreenHeading
                  eyebrow="Group"
                  title={group.name}
                  subtitle={describeGroup(group)}
                  action={<MembershipButton group={group} />}
                />
                {group.description ? <Prose text={group.description} /> : null}
                <SegmentedTabs label="Group" options={TABS} value={tab} onChange={setTab} />
              </>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
