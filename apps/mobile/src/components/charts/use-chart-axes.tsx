import { Text, useFont, type SkFont } from '@shopify/react-native-skia';
import { useWindowDimensions } from 'react-native';
import type { AxisLabelRenderer } from 'victory-native';
import { LABEL_BASELINE, measureLabel } from '@/components/charts/label-places';
import { FONT_FILE } from '@/theme/fonts';
import { useColors } from '@/theme/use-theme';

export const CHART_HEIGHT = 192;
/** Room for the top label's upper half, and for a last label that is drawn wider than it measures. */
export const CHART_PADDING = { top: 8, right: 4 };

const LABEL_SIZE = 10;
/** Larger labels would run into each other on a phone. */
const MAX_GROWTH = 1.25;

/** Victory's own labels leave out a gridline at the top or bottom of the plot. */
function createLabelRenderer(font: SkFont): AxisLabelRenderer {
  return {
    measure: ({ text }) => ({
      width: measureLabel(text, font),
      height: font.getSize()
    }),
    render: ({ text, x, y, height, color }) => (
      <Text {...{ text, x, font, color }} y={y + LABEL_BASELINE * height} />
    )
  };
}

/** The look that every chart's axes share. */
export function useChartAxes() {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  // Without the font a chart still draws, only unlabelled.
  const font = useFont(
    FONT_FILE.medium,
    LABEL_SIZE * Math.min(fontScale, MAX_GROWTH),
    console.warn
  );
  const axis = { font, labelColor: colors.muted, lineColor: colors.line };

  return {
    font,
    x: { ...axis, lineWidth: 0, labelOffset: 4 },
    y: {
      ...axis,
      lineWidth: 1,
      labelOffset: 6,
      tickCount: 4,
      labelRenderer: font ? createLabelRenderer(font) : undefined
    }
  };
}
