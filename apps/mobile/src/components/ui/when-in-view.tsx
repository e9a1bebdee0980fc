import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { ScrollListenersContext } from '@/components/ui/screen.context';

/** Mounts costly children, such as a canvas, when the screen first scrolls to them. Give it their size. */
export function WhenInView({
  children,
  placeholder,
  ...rest
}: ViewProps & { placeholder?: ReactNode }) {
  const listeners = use(ScrollListenersContext);
  const frame = useRef<View>(null);
  const { height } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const [isReached, setIsReached] = useState(!listeners);

  useEffect(() => {
    // A covered screen has no width in a browser.
    if (isReached || width === 0) {
      return;
    }

    const check = () =>
      frame.current?.measureInWindow((_x, top) => {
        if (top < height) {
          setIsReached(true);
        }
      });

    check();
    listeners?.add(check);

    return () => void listeners?.delete(check);
  }, [listeners, isReached, width, height]);

  return (
    <View
      {...rest}
      ref={frame}
      collapsable={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {isReached ? children : placeholder}
    </View>
  );
}
