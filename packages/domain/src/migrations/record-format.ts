/** The shape of stored records. Releases 0.1 and 0.2 wrote format 1. */
export const RECORD_FORMAT = 2;
