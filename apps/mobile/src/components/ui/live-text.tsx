import { Children } from 'react';
import { Platform, Text, type TextProps } from 'react-native';
import { useAnnouncement } from '@/components/ui/use-announcement';

/** Text whose changes a screen reader speaks. React Native reads `aria-live` only on a View. */
export function LiveText(props: TextProps) {
  const urgency = props['aria-live'] === 'assertive' ? 'assertive' : 'polite';
  const words = Children.toArray(props.children)
    .filter(child => typeof child !== 'object')
    .join('');

  useAnnouncement([words], { interrupts: urgency === 'assertive' });

  return (
    <Text
      {...props}
      {...(Platform.OS === 'android' && { accessibilityLiveRegion: urgency })}
    />
  );
}
