import { z } from 'zod';
import { route } from '../core';
import { suggestedPerson } from '../follows';
import { PRESENCE_PERIODS, presenceFigures } from './figures';
import { featuredInput, featuredItems, publicProfile, publicProfileInput } from './showcase';

const read = { method: 'GET', access: 'member' } as const;

export const presenceRoutes = {
  figures: route({
    ...read,
    path: '/me/presence',
    summary: 'Your followers, views, search appearances and reactions, day by day. It never says who',
    query: z.object({ days: z.coerce.number<number>().pipe(z.literal(PRESENCE_PERIODS)).default(30) }),
    response: presenceFigures,
  }),
  recommenders: route({
    ...read,
    path: '/me/presence/recommenders',
    summary: 'Followers whom you could ask for a recommendation, those who know your work first',
    response: z.object({ items: z.array(suggestedPerson) }),
  }),
};

export const showcaseRoutes = {
  featured: route({
    ...read,
    path: '/users/:id/featured',
    summary: 'The posts and achievements that a member features on their profile',
    response: featuredItems,
  }),
  featurable: route({
    ...read,
    path: '/me/featured/options',
    summary: 'Your achievements and latest posts, which you can feature',
    response: featuredItems,
  }),
  feature: route({
    method: 'PUT',
    path: '/me/featured',
    summary: 'Choose what your profile features, in order',
    access: 'member',
    body: featuredInput,
    response: featuredItems,
  }),
  publicProfile: route({
    ...read,
    path: '/me/public-page',
    summary: 'The settings of your public profile page, which is off by default',
    response: publicProfile,
  }),
  savePublicProfile: route({
    method: 'PUT',
    path: '/me/public-page',
    summary: 'Turn your public page on or off, and choose its address and fields',
    access: 'member',
    body: publicProfileInput,
    response: publicProfile,
  }),
};
