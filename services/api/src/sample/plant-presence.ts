import { ShowcaseService } from '../presence/showcase.service';
import { SightRecorder } from '../presence/sight-recorder';
import { PostService } from '../posts/posts.service';
import { now } from '../platform/clock';
import { cycle, daysAgo, type Planter } from './sample-world';

const DAYS = 120;

export const plantPresence: Planter = async ({ services, professional, seeker, members, organizations }) => {
  const sights = services.get(SightRecorder);
  const { items: posts } = await services
    .get(PostService)
    .byAuthor(professional.id, professional.id, { limit: 20 });

  /** Attention that grows towards today, unevenly. */
  function attend(daysBack: number): Promise<void> {
    const visitors = Math.round(
      (2.5 + Math.sin(daysBack / 3) + Math.sin(daysBack * daysBack)) * (1.2 - daysBack / DAYS),
    );
    for (let visit = 0; visit < visitors; visit++) {
      const { id: viewerId } = cycle(members, daysBack * 5 + visit);
      const { adminId } = cycle(organizations, daysBack + visit);
      for (const { id } of visit % 3 === 1 ? [professional, seeker] : [professional]) {
        sights.note('profileViews', viewerId, id);
        if ((daysBack + visit) % 3 === 0) sights.note('searchAppearances', adminId, id);
      }
    }
    for (const post of posts.filter(({ createdAt }) => createdAt <= now())) {
      const age = Math.floor((now().getTime() - post.createdAt.getTime()) / 86_400_000);
      for (const { id } of members.slice(0, Math.floor(24 / (1 + age))))
        sights.note('postViews', id, professional.id, post.id);
    }
    return Promise.resolve();
  }

  for (let daysBack = 0; daysBack < DAYS; daysBack++) await daysAgo(daysBack, () => attend(daysBack));
  await sights.flush();

  const showcase = services.get(ShowcaseService);
  const options = await showcase.options(professional.id);
  await showcase.feature(
    professional.id,
    options.slice(0, 2).map(({ id }) => id),
  );
  await showcase.savePage(professional.id, { ...(await showcase.page(professional.id)), enabled: true });
};
