import { z } from 'zod';
import { route } from '../core';

export const instanceRoutes = {
  health: route({
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 once the server is ready',
    access: 'anyone',
    response: z.object({ status: z.literal('ok') }),
  }),
  about: route({
    method: 'GET',
    path: '/instance',
    summary: "Whether this server sends email, and its operator's own pages",
    access: 'anyone',
    response: z.object({
      sendsMail: z.boolean(),
      termsUrl: z.string().optional(),
      privacyUrl: z.string().optional(),
      contactUrl: z.string().optional(),
      /** Where the app sends crash reports. A DSN is public by design. */
      sentryDsn: z.string().optional(),
    }),
  }),
};
