import { screen } from '@/lib/navigation';

export const feedScreens = {
  Feed: screen({
    path: '/feed',
    title: 'Feed',
    menu: { section: 'Network', icon: 'home' },
    load: () => import('./feed-screen'),
  }),
  Composer: screen({ path: '/compose', title: 'Write a post', load: () => import('./composer-screen') }),
  Post: screen({ path: '/posts/:postId', title: 'Post', load: () => import('./post-screen') }),
  Posts: screen({ path: '/posts', title: 'Posts', load: () => import('./posts-screen') }),
  Photos: screen({ path: '/photos', title: 'Photo', load: () => import('./photos-screen') }),
};
