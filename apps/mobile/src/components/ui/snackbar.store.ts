import { create } from 'zustand';
import type { StatusTone } from '@/theme/palette';

export interface Snack {
  message: string;
  tone?: StatusTone;
  action?: { label: string; onPress: () => void };
}

export const useSnack = create<Snack | null>(() => null);

const MAX_ASIDE_MS = 30_000;

let aside: Snack | null = null;

/** One at a time: a new message replaces the last. */
export function showSnack(snack: Snack): void {
  aside = null;
  useSnack.setState(snack, true);
}

export function hideSnack(): void {
  aside = null;
  useSnack.setState(null, true);
}

/** Hides the message. The result brings back one with an action, unless it has been overtaken. */
export function setSnackAside(): () => void {
  const snack = useSnack.getState();
  const hiddenAt = Date.now();

  useSnack.setState(null, true);
  aside = snack ?? aside;

  return () => {
    if (
      snack?.action &&
      snack === aside &&
      Date.now() - hiddenAt < MAX_ASIDE_MS
    ) {
      showSnack(snack);
    }
  };
}

/** Of the screen in front, or 0 when it has no footer. */
export const useFooterHeight = create<number>(() => 0);
