import { counted } from '../core';
import type { EntryKind } from './entries';
import type { MemberProfile } from './members';

const ENOUGH_SKILLS = 5;

type Field = MemberProfile['fields'][number];

export interface NextStep {
  /** What is missing: a kind of entry, the member's own details, or a recommendation. */
  target: EntryKind | 'details' | 'recommendation';
  action: string;
  effect: string;
  /** The skill to add, when the step names one. */
  skill?: string;
}

export interface Strength {
  /** From 0 to 1. */
  fraction: number;
  next: NextStep | undefined;
}

/** In the order that they help. Each has its points out of 100, and how much of it is done. */
function stepsOf(member: MemberProfile, { entries, recommendations }: Field): [number, number, NextStep][] {
  const count = (...kinds: EntryKind[]): number => entries.filter(({ kind }) => kinds.includes(kind)).length;
  const has = (value: unknown): number => Number(Boolean(value));
  return [
    [
      25,
      has(count('experience')),
      {
        target: 'experience',
        action: 'Add experience',
        effect: 'Your roles and their dates are what jobs are matched on first.',
      },
    ],
    [
      25,
      Math.min(count('skill') / ENOUGH_SKILLS, 1),
      {
        target: 'skill',
        action: 'Add a skill',
        effect: `With ${ENOUGH_SKILLS} skills, employers can see which of their requirements you meet.`,
      },
    ],
    [
      15,
      has(count('qualification', 'certificate')),
      {
        target: 'qualification',
        action: 'Add a qualification',
        effect: 'A qualification or certificate goes out with every application.',
      },
    ],
    [
      10,
      has(member.headline),
      {
        target: 'details',
        action: 'Write a headline',
        effect: 'A headline appears beside your name in every search.',
      },
    ],
    [
      5,
      has(member.location),
      {
        target: 'details',
        action: 'Add your location',
        effect: 'Employers who search by place can then find you.',
      },
    ],
    [
      5,
      has(member.summary),
      {
        target: 'details',
        action: 'Write a summary',
        effect: 'A summary opens your profile and your exported CV.',
      },
    ],
    [
      5,
      has(member.photoUrl),
      {
        target: 'details',
        action: 'Add a photo',
        effect: 'A photo helps people who know you to recognise you.',
      },
    ],
    [
      5,
      has(count('achievement')),
      {
        target: 'achievement',
        action: 'Add an achievement',
        effect: 'An achievement shows what came of your work.',
      },
    ],
    [
      5,
      has(recommendations.length),
      {
        target: 'recommendation',
        action: 'Find someone to ask',
        effect: 'A recommendation backs this field in the words of someone else.',
      },
    ],
  ];
}

/** `demand` is the skills that open jobs near the field ask for, the most asked first. */
export function fieldStrength(
  member: MemberProfile,
  field: Field,
  demand: readonly { name: string; count: number; shown: boolean }[] = [],
): Strength {
  const steps = stepsOf(member, field);
  const fraction = steps.reduce((sum, [points, done]) => sum + points * done, 0) / 100;
  const missing = steps.find(([, done]) => done < 1)?.[2];
  const wanted = demand.find(({ shown }) => !shown);
  // Only a field with no experience has anything to gain that beats a skill in demand.
  if (!wanted || missing?.target === 'experience') return { fraction, next: missing };
  const effect = `Adding ${wanted.name} would meet a requirement in ${counted(wanted.count, 'open job')}.`;
  return { fraction, next: { target: 'skill', action: `Add ${wanted.name}`, effect, skill: wanted.name } };
}
