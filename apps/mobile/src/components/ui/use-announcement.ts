import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

interface Options {
  /** Cuts short what is being spoken. */
  interrupts?: boolean;
  /** Is also spoken when it first appears. */
  isAlert?: boolean;
}

/** Speaks each change of a live region's words on iOS, which has no live regions. */
export function useAnnouncement(
  parts: readonly (string | undefined)[],
  { interrupts = false, isAlert = false }: Options = {}
): void {
  const screen = use(NavigationContext);
  const words = parts.filter(Boolean).join('. ');
  const lastWords = useRef(isAlert ? '' : words);

  useEffect(() => {
    const isInSight = screen?.isFocused() ?? true;

    if (Platform.OS === 'ios' && isInSight && words !== lastWords.current) {
      AccessibilityInfo.announceForAccessibilityWithOptions(words, {
        queue: !interrupts
      });
    }

    lastWords.current = words;
  }, [words, interrupts, screen]);
}
