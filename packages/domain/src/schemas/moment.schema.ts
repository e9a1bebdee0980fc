import { z } from 'zod';
import { instant } from './fields';

/** Places an entry among its day's sessions: before all, after all, or after those begun by an instant. */
export const timeOfDay = z.union([z.enum(['start', 'end']), instant]);
