/** The answers to "Which targets does your range have?" One with a cloud has its provider's id. */
export const MAKERS = [
  'sius',
  'disag',
  'megalink',
  'meyton',
  'paper',
  'other'
] as const;
