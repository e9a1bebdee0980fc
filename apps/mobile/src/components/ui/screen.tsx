import { useRef, useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  View,
  type ScrollViewProps
} from 'react-native';
import {
  RevealContext,
  ScrollListenersContext,
  useScreenInsets
} from '@/components/ui/screen.context';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { Text } from '@/components/ui/text';
import { classes } from '@/lib/classes';
import { useCalmMotion } from '@/theme/motion';

const COLUMN = 'w-full max-w-page self-center';
const SCROLL_EVENT_MS = 50;
const REVEAL_MARGIN = 24;

interface TitleProps {
  title: string;
  subtitle?: string;
  /** One button, at the right. */
  action?: ReactNode;
}

/** The title of a tab's root. A list puts it in its header. */
export function ScreenTitle({ title, subtitle, action }: TitleProps) {
  return (
    <View>
      <View className="min-h-12 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="title" headingLevel={1}>
          {title}
        </Text>
        {action}
      </View>
      {subtitle !== undefined && <Text tone="muted">{subtitle}</Text>}
    </View>
  );
}

interface Props
  extends
    Partial<TitleProps>,
    Pick<ScrollViewProps, 'refreshControl' | 'testID' | 'children'> {
  /** False for a `VirtualList` or a layout of its own: no padding, no scroll. */
  scroll?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** For the content column, whose children are 24 apart by default. */
  className?: string;
}

function ScrollingColumn({ refreshControl, className, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  const column = useRef<View>(null);
  const calm = useCalmMotion();
  const [listeners] = useState(() => new Set<() => void>());
  const notify = () => listeners.forEach(listener => listener());

  function reveal(view: View) {
    if (column.current) {
      view.measureLayout(column.current, (_x, y) =>
        scroller.current?.scrollTo({ y: y - REVEAL_MARGIN, animated: !calm })
      );
    }
  }

  return (
    <ScrollView
      ref={scroller}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      contentContainerClassName="grow"
      scrollEventThrottle={SCROLL_EVENT_MS}
      onScroll={notify}
      onMomentumScrollEnd={notify}
      onContentSizeChange={notify}
    >
      <View
        ref={column}
        collapsable={false}
        className={classes(COLUMN, 'grow gap-6 px-4 py-6', className)}
      >
        <RevealContext value={reveal}>
          <ScrollListenersContext value={listeners}>
            {children}
          </ScrollListenersContext>
        </RevealContext>
      </View>
    </ScrollView>
  );
}

export function Screen({
  title,
  subtitle,
  action,
  scroll = true,
  footer,
  refreshControl,
  className,
  testID,
  children
}: Props) {
  const insets = useScreenInsets();
  const frame = useRef<View>(null);
  const [distanceFromTop, setDistanceFromTop] = useState(0);
  const heading = title !== undefined && (
    <ScreenTitle title={title} subtitle={subtitle} action={action} />
  );

  return (
    <View
      ref={frame}
      testID={testID}
      className="flex-1 bg-page"
      style={{
        paddingTop: insets.top,
        paddingBottom: footer ? 0 : insets.bottom
      }}
      onLayout={() =>
        frame.current?.measureInWindow((_x, y) => setDistanceFromTop(y))
      }
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={distanceFromTop - (footer ? insets.bottom : 0)}
        style={{ flex: 1 }}
      >
        {scroll ? (
          <ScrollingColumn
            refreshControl={refreshControl}
            className={className}
          >
            {heading}
            {children}
          </ScrollingColumn>
        ) : (
          <View className={classes(COLUMN, 'flex-1', className)}>
            {heading && <View className="px-4 pt-6">{heading}</View>}
            {children}
          </View>
        )}
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </KeyboardAvoidingView>
    </View>
  );
}
