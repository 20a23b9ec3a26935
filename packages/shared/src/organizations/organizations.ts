import { z } from 'zod';
import { clearable, instant, line, prose, webLink } from '../core';
import { mediaUrl } from '../media';

export const MAX_ORGANIZATION_DESCRIPTION = 5000;

export const organizationName = line(2, 120);

export const organizationChanges = z.object({
  name: organizationName.optional(),
  description: prose(0, MAX_ORGANIZATION_DESCRIPTION).optional(),
  logoUrl: clearable(mediaUrl),
  location: clearable(line(1, 120)),
  website: clearable(webLink),
});
export type OrganizationChanges = z.output<typeof organizationChanges>;

export const organizationInput = organizationChanges.extend({ name: organizationName });
export type OrganizationInput = z.output<typeof organizationInput>;

/** How an organization appears on a card. */
export const organizationSummary = z.object({
  id: z.string(),
  name: z.string(),
  logoUrl: z.string().nullable(),
  verified: z.boolean(),
});
export type OrganizationSummary = z.output<typeof organizationSummary>;

export const organization = organizationSummary.extend({
  description: z.string(),
  location: z.string().nullable(),
  website: z.string().nullable(),
  adminIds: z.array(z.string()),
  createdAt: instant,
});
export type Organization = z.output<typeof organization>;

export const organizationPage = organization.extend({ followerCount: z.int(), following: z.boolean() });
export type OrganizationPage = z.output<typeof organizationPage>;
