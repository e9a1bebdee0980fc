import { useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle
} from 'react-native';
import { classes } from '@/lib/classes';
import { isSecondTap } from '@/lib/double-tap';
import { useCalmMotion } from '@/theme/motion';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  /** Rows and other wide things only dim. */
  feedback?: 'shrink' | 'dim';
  /** For a key or a stepper. Anything else ignores the second half of a double tap. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

const DIMMED = { opacity: 0.7 };
const SHRUNK = { opacity: 0.8, transform: [{ scale: 0.97 }] };

/** The base of everything that can be pressed. It is a button by default. */
export function Tappable({
  feedback = 'shrink',
  className,
  style,
  repeats,
  onPress,
  onPressIn,
  onPressOut,
  ...rest
}: TappableProps) {
  const [pressed, setPressed] = useState(false);
  const calm = useCalmMotion();
  const pressedStyle = calm || feedback === 'dim' ? DIMMED : SHRUNK;

  return (
    <Pressable
      role="button"
      {...rest}
      className={classes(rest.disabled && 'opacity-50', className)}
      style={pressed ? [style, pressedStyle] : style}
      onPress={event =>
        isSecondTap(event, repeats) ? undefined : onPress?.(event)
      }
      onPressIn={event => {
        setPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={event => {
        setPressed(false);
        onPressOut?.(event);
      }}
    />
  );
}
