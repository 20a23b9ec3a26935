import { z } from 'zod';
import { clearable, emailAddress, instant, line, nameList, prose, webLink } from '../core';
import { mediaUrl } from '../media';
import { entry, MAX_FIELDS, professionalField } from './entries';

export const MAX_INTERESTS = 20;
export const MAX_LINKS = 5;
export const MAX_HEADLINE = 120;
export const MAX_SUMMARY = 2600;

/** What a member mainly came for. It picks their tabs and hides nothing. */
export const AUDIENCES = ['seeker', 'professional', 'employer'] as const;
export type Audience = (typeof AUDIENCES)[number];

const displayName = line(2, 60);
const headline = line(0, MAX_HEADLINE);
const interests = nameList(MAX_INTERESTS);

export const onboardingInput = z.object({
  displayName,
  headline: headline.default(''),
  fields: nameList(MAX_FIELDS).min(1, 'Add at least one professional field.'),
  interests: interests.default([]),
  audience: z.enum(AUDIENCES).default('seeker'),
});
export type OnboardingInput = z.output<typeof onboardingInput>;

export const memberChanges = z.object({
  displayName: displayName.optional(),
  headline: headline.optional(),
  interests: interests.optional(),
  audience: z.enum(AUDIENCES).optional(),
  photoUrl: clearable(mediaUrl),
  location: clearable(line(1, 120)),
  summary: clearable(prose(1, MAX_SUMMARY)),
  links: z.array(webLink).max(MAX_LINKS).optional(),
  phone: clearable(line(1, 40).regex(/(\d\D*){4}/, 'Enter a phone number.')),
  contactEmail: clearable(emailAddress),
});
export type MemberChanges = z.output<typeof memberChanges>;

/** How a member appears in a list. */
export const memberSummary = z.object({
  id: z.string(),
  displayName: z.string(),
  headline: z.string(),
  photoUrl: z.string().nullable(),
});
export type MemberSummary = z.output<typeof memberSummary>;

const memberDetails = memberSummary.extend({
  interests: z.array(z.string()),
  location: z.string().nullable(),
  summary: z.string().nullable(),
  links: z.array(z.string()),
  createdAt: instant,
});

/** The signed-in member, with what only they may see. */
export const ownMember = memberDetails.extend({
  email: z.string(),
  phone: z.string().nullable(),
  contactEmail: z.string().nullable(),
  audience: z.enum(AUDIENCES),
  onboarded: z.boolean(),
  fields: z.array(professionalField),
});
export type OwnMember = z.output<typeof ownMember>;

export const shownRecommendation = z.object({
  id: z.string(),
  authorId: z.string(),
  author: memberSummary,
  text: z.string(),
  createdAt: instant,
});

export const memberProfile = memberDetails.extend({
  fields: z.array(
    professionalField.extend({ entries: z.array(entry), recommendations: z.array(shownRecommendation) }),
  ),
  followerCount: z.int(),
  /** Whether the viewer follows this member. */
  following: z.boolean(),
});
export type MemberProfile = z.output<typeof memberProfile>;
