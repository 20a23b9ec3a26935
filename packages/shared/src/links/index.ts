/** The app's path for each screen that the server links to, in a notification, an e-mail or a public page. */
export const appLinks = {
  feed: '/feed',
  jobs: '/jobs',
  job: (vacancyId: string): string => `/jobs/${vacancyId}`,
  savedSearch: (searchId: string): string => `/saved-searches/${searchId}`,
  applications: '/applications',
  application: (applicationId: string): string => `/applications/${applicationId}`,
  opportunity: (opportunityId: string): string => `/opportunities/${opportunityId}`,
  vacancies: '/vacancies',
  applicants: (vacancyId: string): string => `/vacancies/${vacancyId}/applicants`,
  review: (vacancyId: string, applicationId: string): string =>
    `/vacancies/${vacancyId}/applicants/${applicationId}`,
  candidates: '/candidates',
  member: (userId: string): string => `/members/${userId}`,
  organization: (orgId: string): string => `/organizations/${orgId}`,
  team: (orgId: string): string => `/organizations/${orgId}/team`,
  post: (postId: string): string => `/posts/${postId}`,
  group: (groupId: string): string => `/groups/${groupId}`,
  recommendations: '/recommendations',
  thread: (threadId: string): string => `/messages/${threadId}`,
  settings: '/settings',
};
