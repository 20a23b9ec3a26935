import { FollowService } from '../follows/follows.service';
import { GroupService } from '../groups/groups.service';
import { PostService } from '../posts/posts.service';
import { ReactionService } from '../posts/reactions.service';
import { castAs, type NetworkScript, readNetworkScript } from './network-script';
import { samplePicture } from './sample-picture';
import { cycle, daysAgo, type Planter, type SampleWorld } from './sample-world';

async function plantFollows(world: SampleWorld): Promise<void> {
  const { seeker, professional, employer, members, organizations } = world;
  const follow = (
    followerId: string,
    targetType: 'user' | 'org',
    targetId: string,
    days: number,
  ): Promise<void> =>
    daysAgo(days, () => world.services.get(FollowService).follow(followerId, { targetType, targetId }));

  for (const [index, { id }] of members.slice(0, 24).entries()) {
    await follow(id, 'user', professional.id, 0.5 + (index * index) / 7);
    if (index < 4) await follow(id, 'user', seeker.id, 20 + index * 9);
    if (index % 3 === 0) await follow(id, 'org', cycle(organizations, 0).id, 60);
  }
  for (const { id } of [seeker, professional, employer]) {
    for (const other of [...members.slice(0, 4), professional])
      if (other.id !== id) await follow(id, 'user', other.id, 95);
    for (const index of [0, 17]) await follow(id, 'org', cycle(organizations, index).id, 95);
  }
}

async function plantGroups(world: SampleWorld, script: NetworkScript): Promise<Map<string, string>> {
  const groups = world.services.get(GroupService);
  const idsByName = new Map<string, string>();
  for (const { by, joinedBy, ...details } of script.groups) {
    const { id } = await daysAgo(90, () => groups.create(cycle(castAs(world, by), 0).id, details));
    idsByName.set(details.name, id);
    for (const member of joinedBy.flatMap((role) => castAs(world, role).slice(0, 4))) {
      await daysAgo(80, () => groups.join(member.id, id));
    }
  }
  return idsByName;
}

export const plantPosts: Planter = async (world) => {
  const reactions = world.services.get(ReactionService);
  const script = readNetworkScript();
  await plantFollows(world);
  const groupIds = await plantGroups(world, script);

  for (const [index, { by, days, text, group, picture, comments }] of script.posts.entries()) {
    const organization = world.organizations.find(({ name }) => name === by);
    const authorId = organization?.adminId ?? cycle(castAs(world, by), 0).id;
    const media = picture ? [{ url: await samplePicture(world, authorId, picture) }] : [];
    const post = await daysAgo(days, () =>
      world.services
        .get(PostService)
        .publish(authorId, { text, media, groupId: groupIds.get(group ?? ''), orgId: organization?.id }),
    );

    const joinedBy = script.groups.find(({ name }) => name === group)?.joinedBy;
    const audience =
      joinedBy?.flatMap((role) => castAs(world, role).slice(0, 4)) ?? world.members.slice(index);
    const readers = audience.filter(({ id }) => id !== authorId);
    for (const { id } of readers.slice(0, 1 + ((index * 3) % 5)))
      await daysAgo(days * 0.95, () => reactions.like(id, post.id));
    for (const [place, comment] of comments.entries()) {
      await daysAgo(days * (0.9 - place / 20), () =>
        reactions.comment(cycle(readers, place).id, post.id, { text: comment }),
      );
    }
  }
};
