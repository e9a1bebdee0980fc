import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type ViewStyle } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useLoaded } from '@/lib/use-loaded';
import { loadSkia } from '@/platform/skia';
import { useColors } from '@/theme/use-theme';

function Placeholder({
  style,
  onRetry
}: {
  style: ViewStyle;
  onRetry: (() => void) | undefined;
}) {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View className="items-center justify-center gap-2 px-4" style={style}>
      {onRetry ? (
        <>
          <Text
            role="alert"
            variant="small"
            tone="muted"
            className="text-center"
          >
            {t('failure.download')}
          </Text>
          <Button variant="ghost" label={t('action.retry')} onPress={onRetry} />
        </>
      ) : (
        <ActivityIndicator
          aria-label={t('word.loading')}
          color={colors.muted}
        />
      )}
    </View>
  );
}

/**
 * For a component that renders a Skia canvas or calls Skia's hooks. Until a
 * browser has downloaded CanvasKit, a placeholder keeps its room.
 */
export function withSkia<Props extends object>(
  Drawing: ComponentType<Props>,
  placeholderStyle: ViewStyle = { flex: 1 }
) {
  return function WithSkia(props: Props) {
    const skia = useLoaded(loadSkia);

    return skia.status === 'loaded' ? (
      <Drawing {...props} />
    ) : (
      <Placeholder
        style={placeholderStyle}
        onRetry={skia.status === 'failed' ? skia.retry : undefined}
      />
    );
  };
}
