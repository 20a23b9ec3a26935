import { pageOf, pageQuery, recordId, route } from '../core';
import { commentInput, post, postComment, postInput } from './posts';

const postList = { method: 'GET', access: 'member', query: pageQuery, response: pageOf(post) } as const;
const like = { path: '/posts/:id/like', access: 'member', response: post } as const;

export const postRoutes = {
  feed: route({
    ...postList,
    path: '/feed',
    summary: 'Your posts and those of the people, organizations and groups you follow, newest first',
  }),
  inGroup: route({ ...postList, path: '/groups/:id/posts', summary: "A group's posts, newest first" }),
  byAuthor: route({
    ...postList,
    path: '/posts',
    summary: "A member's or an organization's posts, newest first",
    query: pageQuery.extend({ authorId: recordId }),
  }),
  publish: route({
    method: 'POST',
    path: '/posts',
    summary: 'Publish a post, with up to 10 photos or one video',
    access: 'member',
    body: postInput,
    response: post,
    status: 201,
  }),
  detail: route({ method: 'GET', path: '/posts/:id', summary: 'A post', access: 'member', response: post }),
  erase: route({ method: 'DELETE', path: '/posts/:id', summary: 'Delete your post', access: 'owner' }),
  remove: route({
    method: 'POST',
    path: '/posts/:id/remove',
    summary: 'Remove a post from your group, which hides it from all but its author',
    access: 'owner',
    response: post,
  }),
  like: route({ ...like, method: 'PUT', summary: 'Like a post' }),
  unlike: route({ ...like, method: 'DELETE', summary: 'Take a like back' }),
};

export const commentRoutes = {
  list: route({
    method: 'GET',
    path: '/posts/:id/comments',
    summary: "A post's comments, oldest first, each followed by its replies",
    access: 'member',
    query: pageQuery,
    response: pageOf(postComment),
  }),
  add: route({
    method: 'POST',
    path: '/posts/:id/comments',
    summary: 'Comment or reply. A reply to a reply joins the same thread',
    access: 'member',
    body: commentInput,
    response: postComment,
    status: 201,
  }),
  erase: route({ method: 'DELETE', path: '/comments/:id', summary: 'Delete your comment', access: 'owner' }),
};
