import { splitWhere } from '@shooting/domain/group-by';
import type { Session } from '@shooting/domain/schemas/session.schema';
import type { Shot } from '@shooting/domain/sessions/shot';
import { readShots } from '@shooting/domain/sessions/shot-roles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { classes } from '@/lib/classes';
import { useFormat } from '@/lib/format/use-format';

const LOOKS = {
  scored: { frame: 'border-line bg-card', tone: 'ink' },
  warmup: { frame: 'border-selected-line bg-selected', tone: 'accent' },
  aside: { frame: 'border-line bg-page', tone: 'muted' }
} as const;

interface CellProps {
  shot: Shot;
  place: number;
  state: keyof typeof LOOKS;
  onToggle: (place: number) => void;
}

function ShotCell({ shot, place, state, onToggle }: CellProps) {
  const { t } = useTranslation('scoreboard');
  const value = useFormat().number(shot.value, shot.hasDecimal ? 1 : 0);
  const { frame, tone } = LOOKS[state];

  return (
    <View className="w-1/5 p-1">
      <Tappable
        role="checkbox"
        aria-checked={state === 'warmup'}
        aria-label={t('edit.shotLabel', { number: place + 1, value })}
        className={classes(
          'min-h-12 items-center justify-center rounded-sm border',
          frame
        )}
        onPress={() => onToggle(place)}
      >
        <Text weight="medium" tone={tone} numeric>
          {value}
        </Text>
        {state !== 'scored' && (
          <Text variant="micro" tone={tone} maxFontSizeMultiplier={1.2}>
            {t(`edit.state.${state}`)}
          </Text>
        )}
      </Tappable>
    </View>
  );
}

/** Grouped as the scoreboard sent them, so that no cell moves when it is tapped. */
function groupShots(shots: readonly Shot[]) {
  return splitWhere(
    shots.map((shot, place) => ({ ...shot, place })),
    (shot, [first]) =>
      first?.isWarmup !== shot.isWarmup || first.seriesNo !== shot.seriesNo
  );
}

export function ShotFlagGrid({
  session,
  onToggle
}: { session: Session } & Pick<CellProps, 'onToggle'>) {
  const { t } = useTranslation('scoreboard');
  const { shots: all, roles } = readShots(session);

  return groupShots(all).map((shots, at) => (
    <View key={at} className="gap-1">
      <Text variant="caption" tone="muted">
        {shots[0]?.isWarmup
          ? t('edit.sighters')
          : t('edit.series', { number: shots[0]?.seriesNo })}
      </Text>
      <View className="-mx-1 flex-row flex-wrap">
        {shots.map(shot => (
          <ShotCell
            key={shot.place}
            shot={shot}
            place={shot.place}
            state={roles[shot.place] ?? 'scored'}
            onToggle={onToggle}
          />
        ))}
      </View>
    </View>
  ));
}
