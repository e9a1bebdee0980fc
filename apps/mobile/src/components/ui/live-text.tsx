import { Children, useEffect, useRef } from 'react';
import {
  AccessibilityInfo,
  Platform,
  Text,
  type TextProps
} from 'react-native';

/**
 * Text whose changes a screen reader speaks. React Native reads `aria-live`
 * only on a View, and iOS has no live regions at all.
 */
export function LiveText(props: TextProps) {
  const urgency = props['aria-live'] === 'assertive' ? 'assertive' : 'polite';
  const words = Children.toArray(props.children)
    .filter(child => typeof child !== 'object')
    .join('');
  const lastWords = useRef(words);

  useEffect(() => {
    if (Platform.OS === 'ios' && words !== lastWords.current) {
      AccessibilityInfo.announceForAccessibilityWithOptions(words, {
        queue: urgency === 'polite'
      });
    }

    lastWords.current = words;
  }, [words, urgency]);

  return (
    <Text
      {...props}
      {...(Platform.OS === 'android' && { accessibilityLiveRegion: urgency })}
    />
  );
}
