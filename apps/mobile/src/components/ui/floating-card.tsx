import { View, type ViewProps } from 'react-native';
import { classes } from '@/lib/classes';

/** Lies over the screen without blocking it. Nothing else casts a shadow. */
export function FloatingCard({ className, ...rest }: ViewProps) {
  return (
    <View
      {...rest}
      className={classes(
        'w-full max-w-form rounded-lg border border-line bg-raised',
        className
      )}
      style={{ boxShadow: '0 6px 24px #00000040' }}
    />
  );
}
