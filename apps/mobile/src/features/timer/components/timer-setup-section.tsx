import {
  offersSighters,
  setupOf,
  TIMER_PRESET_IDS,
  TIMER_PRESETS
} from '@shooting/domain/timer/presets';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ChoiceRow } from '@/components/ui/choice-row';
import { RowGroup } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import {
  BackgroundLimitsNote,
  BackgroundPermissionNotice
} from '@/features/timer/components/background-signals';
import { useTimerSetup } from '@/features/timer/hooks/use-timer-setup';
import { hasMatchClock } from '@/features/timer/timer.utils';

const DISCIPLINE_CODES = [
  ...new Set(TIMER_PRESET_IDS.map(id => TIMER_PRESETS[id].disciplineCode))
];

export function TimerSetupSection() {
  const { t } = useTranslation('timer');
  const { setup, choose, start } = useTimerSetup();
  const { disciplineCode, fireChoicesSec } = TIMER_PRESETS[setup.presetId];

  return (
    <Screen
      footer={
        <>
          <Text variant="small" tone="soft" className="text-center">
            {t(`discipline.${disciplineCode}`)}
            {' · '}
            {t(`preset.${setup.presetId}.title`)}
          </Text>
          {fireChoicesSec && (
            <Segments
              label={t('firingTime')}
              value={setup.fireSec ?? fireChoicesSec[0]}
              options={fireChoicesSec.map((seconds, at) => ({
                value: seconds,
                label: hasMatchClock(setup.presetId)
                  ? t(at === 0 ? 'electronic' : 'paper', {
                      minutes: seconds / 60
                    })
                  : t('precisionIn', { seconds })
              }))}
              onChange={fireSec => choose({ ...setup, fireSec })}
            />
          )}
          {offersSighters(setup.presetId) && (
            <SwitchRow
              label={t('sightingSeries')}
              value={setup.hasSighters ?? false}
              className="-my-2 min-h-12 border-b-0 py-0"
              onChange={hasSighters => choose({ ...setup, hasSighters })}
            />
          )}
          <Button size="large" icon={Play} label={t('start')} onPress={start} />
        </>
      }
    >
      <BackgroundPermissionNotice />
      {DISCIPLINE_CODES.map(code => (
        <Section key={code} title={t(`discipline.${code}`)}>
          <RowGroup role="radiogroup" aria-label={t(`discipline.${code}`)}>
            {TIMER_PRESET_IDS.filter(
              id => TIMER_PRESETS[id].disciplineCode === code
            ).map(presetId => (
              <ChoiceRow
                key={presetId}
                title={t(`preset.${presetId}.title`)}
                detail={t(`preset.${presetId}.detail`)}
                selected={presetId === setup.presetId}
                onPress={() => choose(setupOf(presetId))}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      <Text variant="small" tone="muted">
        {t('practiceOnly')}
      </Text>
      <BackgroundLimitsNote />
    </Screen>
  );
}
