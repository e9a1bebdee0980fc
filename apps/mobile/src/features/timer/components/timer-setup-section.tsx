import {
  createSetup,
  listFireChoices,
  listTimerParts,
  offersSighters
} from '@shooting/domain/timer/presets';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ChoiceRow } from '@/components/ui/choice-row';
import { RowGroup } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { SelectField } from '@/components/ui/select-field';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import {
  BackgroundLimitsNote,
  BackgroundPermissionNotice
} from '@/features/timer/components/background-signals';
import { usePresetText } from '@/features/timer/hooks/use-preset-text';
import { useTimerSetup } from '@/features/timer/hooks/use-timer-setup';
import { useDisciplineChoicesWith } from '@/lib/use-discipline-choices';

export function TimerSetupSection() {
  const { t } = useTranslation('timer');
  const { setup, choose, chooseDiscipline, start } = useTimerSetup();
  const disciplines = useDisciplineChoicesWith(setup.discipline);
  const describe = usePresetText();
  const { discipline } = setup;
  const fireChoicesSec = listFireChoices(setup);

  return (
    <Screen
      footer={
        <>
          {fireChoicesSec.length > 0 && (
            <Segments
              label={t('firingTime')}
              value={setup.fireSec ?? fireChoicesSec[0]}
              options={fireChoicesSec.map((seconds, at) => ({
                value: seconds,
                label: discipline.otherTimeMin
                  ? t(
                      discipline.isRested
                        ? 'eachCard'
                        : at === 0
                          ? 'electronic'
                          : 'paper',
                      {
                        minutes: seconds / 60
                      }
                    )
                  : t('precisionIn', { seconds })
              }))}
              onChange={fireSec => choose({ ...setup, fireSec })}
            />
          )}
          {offersSighters(setup) && (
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
      <SelectField
        label={t('word.discipline')}
        options={disciplines}
        value={discipline.code}
        onChange={chooseDiscipline}
      />
      <RowGroup role="radiogroup" aria-label={t('presets')}>
        {listTimerParts(discipline).map(part => (
          <ChoiceRow
            key={part}
            {...describe({ discipline, part })}
            selected={part === setup.part}
            onPress={() => choose(createSetup(discipline, part))}
          />
        ))}
      </RowGroup>
      <Text variant="small" tone="muted">
        {t('practiceOnly')}
      </Text>
      <BackgroundLimitsNote />
    </Screen>
  );
}
