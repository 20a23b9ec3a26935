import { z } from 'zod';
import { emailAddress, route } from '../core';
import { AUDIENCES, ownMember } from '../profiles';

// bcrypt ignores everything past 72 bytes, so a longer password would be weaker than it looks.
const PASSWORD_MAX_BYTES = 72;

export const newPassword = z
  .string()
  .min(8)
  .refine(
    (password) => new TextEncoder().encode(password).length <= PASSWORD_MAX_BYTES,
    `Use a shorter password: at most ${PASSWORD_MAX_BYTES} plain characters, or fewer with accents and emoji.`,
  );
export const knownPassword = z.string().min(1).max(1000);

/** A browser asks for an httpOnly cookie, so that no script can read its refresh token. */
const cookieChoice = { cookie: z.boolean().default(false) };

export const signUpInput = z.object({ email: emailAddress, password: newPassword, ...cookieChoice });
export const signInInput = z.object({ email: emailAddress, password: knownPassword, ...cookieChoice });

/** Without `refreshToken`, the cookie is used. */
const refreshInput = z.object({ refreshToken: z.string().max(200).optional() });

export const signedIn = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  user: ownMember,
});
export type SignedIn = z.output<typeof signedIn>;

export const accountRoutes = {
  signUp: route({
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account',
    access: 'anyone',
    body: signUpInput,
    response: signedIn,
    status: 201,
    ownTransactions: true,
  }),
  signIn: route({
    method: 'POST',
    path: '/auth/signin',
    summary: 'Start a session',
    access: 'anyone',
    body: signInInput,
    response: signedIn,
    ownTransactions: true,
  }),
  refresh: route({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    access: 'anyone',
    body: refreshInput,
    response: signedIn,
    ownTransactions: true,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/signout',
    summary: 'End the session that the access token, refresh token or cookie belongs to',
    access: 'anyone',
    body: refreshInput,
  }),
};

export const sampleRoutes = {
  accounts: route({
    method: 'GET',
    path: '/auth/samples',
    summary: 'The one-tap accounts of a server that holds sample data; none on any other',
    access: 'anyone',
    response: z.object({
      accounts: z.array(
        z.object({
          audience: z.enum(AUDIENCES),
          displayName: z.string(),
          headline: z.string(),
          email: z.string(),
          password: z.string(),
        }),
      ),
    }),
  }),
};
