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
