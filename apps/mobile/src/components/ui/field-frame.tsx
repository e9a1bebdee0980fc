import { use, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { RevealContext } from '@/components/ui/screen.context';
import { Text } from '@/components/ui/text';
import { classes } from '@/lib/classes';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  optional?: boolean;
  /** Where room is short and the value says what it is. Screen readers still hear the label. */
  hidesLabel?: boolean;
  /** Each new number scrolls to the field and reads its error out. */
  attention?: number;
  className?: string;
}

export function getFieldClasses(
  error: string | undefined,
  focused = false
): string {
  return classes(
    'min-h-12 flex-row items-center gap-2 rounded-md border border-line bg-card px-3',
    focused && 'border-primary',
    error !== undefined && 'border-danger'
  );
}

/** A label above any control, with its hint or error below. */
export function FieldFrame({
  label,
  hint,
  error,
  optional = false,
  hidesLabel,
  attention,
  className,
  children
}: FieldProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const frame = useRef<View>(null);
  const reveal = use(RevealContext);

  const drawAttention = useEffectEvent(() => {
    AccessibilityInfo.announceForAccessibility(`${label}. ${error}`);

    if (frame.current) {
      reveal?.(frame.current);
    }
  });

  useEffect(() => {
    if (attention) {
      drawAttention();
    }
  }, [attention]);

  return (
    <View
      ref={frame}
      collapsable={false}
      className={classes('gap-2', className)}
    >
      {!hidesLabel && (
        <Text variant="small" weight="medium" tone="soft">
          {optional ? `${label} (${t('word.optional')})` : label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
