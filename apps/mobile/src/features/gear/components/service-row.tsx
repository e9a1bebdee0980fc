import type { ServiceStanding } from '@shooting/domain/gear/service-due';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { joinFacts } from '@/lib/format/join-facts';

const TONES = { ok: 'primary', soon: 'warning', due: 'danger' } as const;

interface Props {
  standing: ServiceStanding;
  namesFirearm?: boolean;
  onPress: () => void;
}

export function ServiceRow({ standing, namesFirearm = false, onPress }: Props) {
  const { t, format } = useGearText();
  const { firearm, interval, roundsSince, daysSince, state } = standing;
  const share = (done: number, every: number) => ({
    done: format.number(done),
    every: format.number(every)
  });

  return (
    <ListRow
      title={joinFacts(interval.kind, namesFirearm && firearm.name)}
      detail={[
        interval.everyRounds !== undefined &&
          t('interval.rounds', share(roundsSince, interval.everyRounds)),
        interval.everyDays !== undefined &&
          t('interval.days', share(daysSince, interval.everyDays))
      ]}
      trailing={
        state !== 'ok' && (
          <Badge label={t(`service.state.${state}`)} tone={TONES[state]} />
        )
      }
      onPress={onPress}
    >
      <ProgressBar
        share={standing.progress}
        label={interval.kind}
        tone={TONES[state]}
        className="mt-1"
      />
    </ListRow>
  );
}
