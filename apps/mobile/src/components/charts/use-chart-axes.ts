import { useFont } from '@shopify/react-native-skia';
import { FONT_FILE } from '@/theme/fonts';
import { useColors } from '@/theme/use-theme';

export const CHART_HEIGHT = 192;

const LABEL_SIZE = 10;

/** The look that every chart's axes share. */
export function useChartAxes() {
  const colors = useColors();
  // Without the font a chart still draws, only unlabelled.
  const font = useFont(FONT_FILE.medium, LABEL_SIZE, console.warn);
  const axis = { font, labelColor: colors.muted, lineColor: colors.line };

  return {
    font,
    x: { ...axis, lineWidth: 0, labelOffset: 4 },
    y: { ...axis, lineWidth: 1, labelOffset: 6, tickCount: 4 }
  };
}
