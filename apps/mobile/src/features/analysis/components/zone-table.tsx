import type { Zone } from '@shooting/domain/scoring/totals';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { getInnerTenSign } from '@/features/analysis/score-text.utils';
import { classes } from '@/lib/classes';
import { useFormat } from '@/lib/format/use-format';
import { useCrowded } from '@/theme/use-crowded';

/** Shots and percentages from the inner ten out to the last ring that was hit. */
export function ZoneTable({ zones }: { zones: readonly Zone[] }) {
  const { t } = useTranslation('analysis');
  const format = useFormat();
  const isCrowded = useCrowded();
  const figure = classes('text-right', isCrowded ? 'flex-1' : 'min-w-16');
  const cell = { className: figure, maxFontSizeMultiplier: 1.4 };
  const most = Math.max(1, ...zones.map(({ shots }) => shots));
  const lastHit = Math.min(
    ...zones.flatMap(({ ring, shots }) =>
      ring !== 'X' && ring > 0 && shots > 0 ? ring : []
    ),
    8
  );
  const maxRing = Number(zones[1]?.ring);

  return (
    <Card className="gap-2.5">
      <View aria-hidden className="flex-row gap-2">
        <Text
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={cell.maxFontSizeMultiplier}
          className={isCrowded ? 'w-10' : 'flex-1'}
        >
          {t('zones.ring')}
        </Text>
        {(['shots', 'share', 'cumulative'] as const).map(column => (
          <Text key={column} variant="caption" tone="muted" {...cell}>
            {t(`zones.${column}`)}
          </Text>
        ))}
      </View>
      {zones
        .filter(
          ({ ring, shots }) =>
            ring === 'X' || ring === maxRing || ring >= lastHit || shots > 0
        )
        .map(({ ring, shots, percent, cumulativePercent }) => {
          const row = {
            ring: ring === 'X' ? getInnerTenSign(maxRing) : String(ring),
            shots: format.number(shots),
            share: format.percent(percent / 100, 1),
            cumulative: format.percent(cumulativePercent / 100, 1)
          };

          return (
            <View
              key={ring}
              accessible
              accessibilityLabel={t('zones.row', row)}
              role="group"
              testID={`zone-${ring}`}
              className="flex-row items-center gap-2"
            >
              <Text
                weight="semibold"
                numeric
                maxFontSizeMultiplier={cell.maxFontSizeMultiplier}
                className={isCrowded ? 'w-10' : 'min-w-6'}
              >
                {row.ring}
              </Text>
              {!isCrowded && (
                <View
                  aria-hidden
                  className={most < 1000 ? '-mr-6 flex-1' : 'flex-1'}
                >
                  <ProgressBar share={shots / most} label={row.ring} />
                </View>
              )}
              <Text numeric {...cell}>
                {row.shots}
              </Text>
              <Text numeric tone="soft" {...cell}>
                {row.share}
              </Text>
              <Text numeric tone="muted" {...cell}>
                {row.cumulative}
              </Text>
            </View>
          );
        })}
    </Card>
  );
}
