import { create } from 'zustand';
import type { StatusTone } from '@/theme/palette';

export interface Snack {
  message: string;
  tone?: StatusTone;
  action?: { label: string; onPress: () => void };
}

export const useSnack = create<Snack | null>(() => null);

/** One at a time: a new message replaces the last. */
export function showSnack(snack: Snack): void {
  useSnack.setState(snack, true);
}

export function hideSnack(): void {
  useSnack.setState(null, true);
}

/** Of the screen in front, or 0 when it has no footer. */
export const useFooterHeight = create<number>(() => 0);
