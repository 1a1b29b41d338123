import { z } from 'zod';

export const healthRoutes = [
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Report whether the database answers',
    isPublic: true,
    response: {
      status: 200,
      schema: z.object({ status: z.literal('ok') }).meta({ id: 'HealthResponse' }),
    },
    async handle(input, { pool }) {
      await pool.query('SELECT 1');
      return { status: 'ok' };
    },
  },
];
