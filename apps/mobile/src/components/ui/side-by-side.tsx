import { Children, cloneElement, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { classes } from '@/lib/classes';
import { useCrowded } from '@/theme/use-crowded';

interface Props extends ViewProps {
  /** For fields, which have no width of their own: large text gives each a line. */
  stacks?: boolean;
}

/**
 * Buttons or fields of equal width, which must take a `className`. Under large text, those that
 * do not fit go below.
 */
export function SideBySide({ stacks, className, children, ...rest }: Props) {
  const crowded = useCrowded();
  const wrapped = stacks ? 'w-full' : 'max-w-full grow';

  return (
    <View
      {...rest}
      className={classes('flex-row gap-3', crowded && 'flex-wrap', className)}
    >
      {Children.map(
        children,
        child =>
          isValidElement<ViewProps>(child) &&
          cloneElement(child, {
            className: classes(
              crowded ? wrapped : 'flex-1',
              child.props.className
            )
          })
      )}
    </View>
  );
}
