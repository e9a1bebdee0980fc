import { withMethod } from '@shooting/domain/entry/draft-rounds';
import {
  isTotalsMethod,
  listMethods
} from '@shooting/domain/entry/session-draft';
import { readSharedInnerTens } from '@shooting/domain/entry/typed-totals';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/ui/button';
import { ChipRow } from '@/components/ui/chip';
import { DateField } from '@/components/ui/date-field';
import { SelectField } from '@/components/ui/select-field';
import { SideBySide } from '@/components/ui/side-by-side';
import { Text } from '@/components/ui/text';
import { EntryCountField } from '@/features/entry/components/entry-count-field';
import { EntrySeriesCard } from '@/features/entry/components/entry-series-card';
import { EntryTotalsSection } from '@/features/entry/components/entry-totals-section';
import { useEntry, useEntryActions } from '@/features/entry/hooks/use-entry';
import { useEntryCourse } from '@/features/entry/hooks/use-entry-course';
import { useEntrySetup } from '@/features/entry/hooks/use-entry-setup';
import { useIsShortWindow } from '@/features/entry/hooks/use-is-short-window';
import { useDisciplineChoicesWith } from '@/lib/use-discipline-choices';
import { useToday } from '@/lib/use-today';

export function EntryScoresSection() {
  const { t } = useTranslation('sessions');
  const today = useToday();
  const { discipline, day } = useEntrySetup();
  const { store, changeScores } = useEntryActions();
  const { seriesCount, mostSeries, change } = useEntryCourse();
  const method = useEntry(state => state.draft.scores.method);
  const methods = useEntry(
    useShallow(state => listMethods(state.draft.scores))
  );
  const current = useEntry(state => state.draft.scores.discipline);
  const { isByCard, hasUnverifiedFaces } = current;
  const disciplines = useDisciplineChoicesWith(current);
  const hasSharedInnerTens = useEntry(
    state => readSharedInnerTens(state.draft.scores) !== undefined
  );
  const hidesLabel = useIsShortWindow();
  const places = Array.from({ length: seriesCount }, (_, at) => at);

  return (
    <>
      <View className="flex-row gap-3">
        <SelectField
          {...discipline}
          label={t('word.discipline')}
          options={disciplines}
          hidesLabel={hidesLabel}
          className="flex-[4]"
        />
        <DateField
          {...day}
          label={t('word.date')}
          max={today}
          hidesLabel={hidesLabel}
          className="flex-[3]"
        />
      </View>
      <ChipRow
        label={t('form.method')}
        options={methods.map(value => ({
          value,
          label: t(
            `form.methods.${isByCard && value === 'series' ? 'card' : value}`
          )
        }))}
        value={method}
        onChange={chosen =>
          changeScores(withMethod(store.getState().draft.scores, chosen))
        }
      />
      {method === 'shots' &&
        places.map(at => <EntrySeriesCard key={at} at={at} />)}
      {isTotalsMethod(method) && <EntryTotalsSection />}
      {hasSharedInnerTens && (
        <EntryCountField name="innerTens" label={t('form.allInnerTens')} />
      )}
      {method === 'dry-fire' && (
        <EntryCountField
          name="dryFireMin"
          label={t('form.minutes')}
          hint={t('form.dryFireHint')}
        />
      )}
      {method === 'unscored' ? (
        <>
          <SideBySide stacks>
            <EntryCountField name="roundsFired" label={t('form.roundsFired')} />
            <EntryCountField name="warmupShots" label={t('form.warmupShots')} />
          </SideBySide>
          <Text variant="small" tone="muted">
            {t('form.countsHint')}
          </Text>
        </>
      ) : (
        method !== 'dry-fire' && (
          <>
            <Button
              variant="secondary"
              label={t('form.toDetails')}
              onPress={() => store.setState({ part: 'details' })}
            />
            {(method === 'shots' || method === 'series') && (
              <Button
                variant="ghost"
                icon={Plus}
                label={t(isByCard ? 'form.addCard' : 'form.addSeries')}
                disabled={seriesCount >= mostSeries}
                onPress={() => change({ seriesCount: seriesCount + 1 })}
              />
            )}
            {hasUnverifiedFaces && (
              <Text variant="small" tone="muted">
                {t('form.unverifiedFaces')}
              </Text>
            )}
          </>
        )
      )}
    </>
  );
}
