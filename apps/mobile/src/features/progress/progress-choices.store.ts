import { create } from 'zustand';

/** Text, so that they also fit in an address. A missing or unknown one filters nothing. */
export interface FilterChoices {
  period?: string;
  course?: string;
  kind?: string;
  firearm?: string;
}

export interface ProgressChoices extends FilterChoices {
  scoreMetric?: 'total' | 'perTen';
}

/** Kept until the app closes, so that it always starts on the all-time records. */
export const useChoicesStore = create<{
  /** By user. */
  disciplines: Record<string, string>;
  /** By user and discipline. */
  choices: Record<string, ProgressChoices>;
}>(() => ({ disciplines: {}, choices: {} }));
