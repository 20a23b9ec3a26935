/** The app's path for each screen that the server links to, in a notification, an email or a public page. */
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
  repliesOwed: (vacancyId: string): string => `/vacancies/${vacancyId}/applicants?sort=due`,
  review: (vacancyId: string, applicationId: string): string =>
    `/vacancies/${vacancyId}/applicants/${applicationId}`,
  candidates: '/candidates',
  matches: (vacancyId: string): string => `/candidates?vacancyId=${vacancyId}`,
  candidateSearch: (searchId: string): string => `/candidates?searchId=${searchId}`,
  preferences: '/settings/job-preferences',
  presence: '/presence',
  member: (userId: string): string => `/members/${userId}`,
  organization: (orgId: string): string => `/organizations/${orgId}`,
  newOrganization: '/organizations/new',
  team: (orgId: string): string => `/organizations/${orgId}/team`,
  post: (postId: string): string => `/posts/${postId}`,
  group: (groupId: string): string => `/groups/${groupId}`,
  recommendations: '/recommendations',
  thread: (threadId: string): string => `/messages/${threadId}`,
  settings: '/settings',
  mailSettings: '/settings/email',
  confirmAddress: (token: string): string => `/confirm-address?token=${token}`,
  resetPassword: (token: string): string => `/reset-password?token=${token}`,
  moderation: '/moderation',
};

/** The pages that the server renders for anyone, with no sign-in or script. */
export const publicLinks = {
  job: (vacancyId: string): string => `/public/jobs/${vacancyId}`,
  organization: (orgId: string): string => `/public/organizations/${orgId}`,
  member: (handle: string): string => `/public/people/${handle}`,
};
