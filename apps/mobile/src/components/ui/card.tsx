import { View, type ViewProps } from 'react-native';
import { Tappable, type TappableProps } from '@/components/ui/tappable';
import { classes } from '@/lib/classes';

const SURFACE = 'gap-3 border border-line bg-card p-4';

export function Card({ className, ...rest }: ViewProps) {
  return (
    <View {...rest} className={classes(SURFACE, 'rounded-md', className)} />
  );
}

/** A card that is one button; put no other control inside it. */
export function TappableCard({ className, ...rest }: TappableProps) {
  return (
    <Tappable {...rest} className={classes(SURFACE, 'rounded-lg', className)} />
  );
}
