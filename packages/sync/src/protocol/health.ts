import { z } from 'zod';

/** `service` lets a phone tell this server from any other that answers "ok". */
export const HEALTHY = {
  status: 'ok',
  service: 'shooting-sport-training'
} as const;

export const healthSchema = z.object({
  status: z.literal(HEALTHY.status),
  service: z.literal(HEALTHY.service)
});
