import { createFairQueue } from '../queues';

const MAX_PAGES_AT_ONCE = 4;

/** By user. A page takes several times its 2 MB while it is being made. */
export const enqueuePage = createFairQueue(MAX_PAGES_AT_ONCE);
