import type { APIRequestContext } from '@playwright/test';
import { accountRoutes, sampleRoutes } from '@rung/shared/accounts';
import { candidateRoutes } from '@rung/shared/candidates';
import { chatRoutes } from '@rung/shared/chat';
import { groupRoutes } from '@rung/shared/groups';
import { hiringRoutes } from '@rung/shared/hiring';
import { jobRoutes, savedSearchRoutes } from '@rung/shared/jobs';
import { opportunityRoutes } from '@rung/shared/opportunities';
import { postRoutes } from '@rung/shared/posts';
import type { Audience } from '@rung/shared/profiles';
import { vacancyRoutes } from '@rung/shared/vacancies';
import type { DeclaredScreen } from './declared-screens';
import { clientFor } from './world';

export type Visitor = Audience | 'guest' | 'newcomer';

/** Whose screen a path is. Any other is the job seeker's. */
const OWNERS: [RegExp, Audience][] = [
  [/^\/(vacancies|organizations|candidates|compare-candidates)/, 'employer'],
  [/^\/(feed|compose|posts|photos|groups|presence|recommendations|report|moderation)/, 'professional'],
];

export function visitorOf({ path, access }: DeclaredScreen): Visitor {
  if (access) return access === 'anyone' ? 'guest' : access;
  return OWNERS.find(([paths]) => paths.test(path))?.[1] ?? 'seeker';
}

function oneOf<Item>(items: Item[], suits: (item: Item) => boolean) {
  const item = items.find(suits);
  if (!item) throw new Error(`The sample data has nothing for which ${suits}.`);
  return item;
}

const most = <Item>(items: Item[], count: (item: Item) => number) =>
  items.reduce((best, item) => (count(item) > count(best) ? item : best));

/** The sample accounts, and the parameters that open each screen on something of theirs. */
export async function readSampleWorld(request: APIRequestContext) {
  const { accounts } = await clientFor(request)(sampleRoutes.accounts);
  async function signedIn(audience: Audience) {
    const { email, password } = oneOf(accounts, (account) => account.audience === audience);
    const { accessToken, user } = await clientFor(request)(accountRoutes.signIn, {
      body: { email, password },
    });
    return { id: user.id, email, password, call: clientFor(request, accessToken) };
  }
  const members = {
    seeker: await signedIn('seeker'),
    professional: await signedIn('professional'),
    employer: await signedIn('employer'),
  };
  const { seeker, professional, employer } = members;
  const all = { query: { limit: 50 } };

  const tracked = (await seeker.call(opportunityRoutes.list, all)).items;
  const jobs = (await seeker.call(jobRoutes.search, all)).items;
  const job = { vacancyId: oneOf(jobs, ({ id }) => !tracked.some(({ vacancyId }) => vacancyId === id)).id };
  const outsideJob = { opportunityId: oneOf(tracked, ({ vacancyId }) => !vacancyId).id };
  const shortlisted = oneOf(tracked, ({ status, vacancyId }) => status === 'shortlisted' && !!vacancyId);
  const posts = (await professional.call(postRoutes.feed, all)).items;
  const post = most(posts, ({ commentCount }) => commentCount);
  const photos = most(posts, ({ media }) => media.length).media;
  const vacancies = (await employer.call(vacancyRoutes.mine, all)).items;
  const { id: vacancyId, orgId } = most(vacancies, ({ applicantCount }) => applicantCount);
  const ofVacancy = { params: { id: vacancyId } };
  const [applicant] = (await employer.call(hiringRoutes.applicants, ofVacancy)).items;
  const matches = (await employer.call(candidateRoutes.forVacancy, ofVacancy)).items.slice(0, 2);

  const params: Record<string, Record<string, string>> = {
    Post: { postId: post.id },
    Posts: { authorId: professional.id },
    Photos: { urls: photos.map(({ url }) => url).join() },
    Report: { targetType: 'post', targetId: post.id },
    Group: { groupId: (await professional.call(groupRoutes.mine)).items[0].id },
    Member: { userId: professional.id },
    Thread: { threadId: (await seeker.call(chatRoutes.list)).items[0].id },
    JobDetail: job,
    Apply: job,
    Search: { q: 'data' },
    SavedSearch: { searchId: (await seeker.call(savedSearchRoutes.list)).items[0].id },
    Application: { applicationId: shortlisted.applicationId ?? '' },
    Opportunity: outsideJob,
    EditOutsideJob: outsideJob,
    Organization: { orgId },
    EditOrganization: { orgId },
    Team: { orgId },
    EditVacancy: { vacancyId },
    Applicants: { vacancyId },
    Review: { vacancyId, applicationId: applicant.id },
    Candidate: { userId: matches[0].userId, orgId, vacancyId },
    CompareCandidates: {
      people: matches.map(({ userId, fieldId }) => `${userId}.${fieldId}`).join(),
      orgId,
      vacancyId,
    },
  };

  function linkTo({ name, path }: DeclaredScreen) {
    const query = new URLSearchParams(params[name]);
    const filled = path.replace(/:(\w+)/g, (_, key) => {
      const value = query.get(key);
      if (!value) throw new Error(`Give ${name} its ${key} in sample-links.ts.`);
      query.delete(key);
      return value;
    });
    return query.size > 0 ? `${filled}?${query}` : filled;
  }

  return { members, linkTo };
}
