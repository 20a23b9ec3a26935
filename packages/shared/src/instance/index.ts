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
};
