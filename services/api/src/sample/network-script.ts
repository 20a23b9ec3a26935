import { AUDIENCES } from '@rung/shared/profiles';
import { z } from 'zod';
import type { MemberWithFields } from '../profiles/members.service';
import { readSampleFile } from './sample-files';
import type { SampleWorld } from './sample-world';

const role = z.string();
const lines = z.array(z.string());

const script = z.object({
  groups: z.array(z.object({ name: z.string(), description: z.string(), by: role, joinedBy: z.array(role) })),
  posts: z.array(
    z.object({
      by: role,
      days: z.number(),
      text: z.string(),
      group: z.string().optional(),
      picture: z.array(z.number()).optional(),
      comments: lines.default([]),
    }),
  ),
  recommendations: z.array(z.object({ for: role, field: z.string(), by: role, text: z.string() })),
  requests: z.array(z.object({ to: role, by: role, message: z.string() })),
  conversations: z.array(z.object({ between: z.tuple([role, role]), lines })),
});
export type NetworkScript = z.output<typeof script>;

export function readNetworkScript(): NetworkScript {
  return readSampleFile('network', script);
}

/** Everyone who can play a role: a one-tap account, or the members of a trade. */
export function castAs(world: SampleWorld, name: string): MemberWithFields[] {
  const audience = AUDIENCES.find((each) => each === name);
  return audience ? [world[audience]] : world.members.filter(({ fields }) => fields[0]?.name === name);
}
