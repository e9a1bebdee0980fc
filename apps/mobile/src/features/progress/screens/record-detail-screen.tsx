import {
  listBestMarks,
  listRecordHistory
} from '@shooting/domain/progress/records';
import Medal from 'lucide-react-native/icons/medal';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RowGroup } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { EmptyView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useGearText } from '@/features/gear';
import { MarkRow } from '@/features/progress/components/mark-row';
import { PeriodChip } from '@/features/progress/components/period-chip';
import { RecordHeadline } from '@/features/progress/components/record-headline';
import { useProgressLinks } from '@/features/progress/hooks/use-progress-links';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import { useProgressView } from '@/features/progress/hooks/use-progress-view';
import type { FilterChoices } from '@/features/progress/progress-choices.store';
import { joinFacts } from '@/lib/format/join-facts';
import { useHeaderTitle } from '@/lib/use-app-navigation';

/** These come from an address, so they may be anything. */
export interface RecordDetailProps extends FilterChoices {
  discipline: string;
  record: string;
}

export function RecordDetailScreen({
  discipline,
  record,
  ...choices
}: RecordDetailProps) {
  const { t, words } = useProgressWords();
  const { firearmName } = useGearText();
  const { openSession } = useProgressLinks();
  const [period, setPeriod] = useState(choices.period);
  const view = useProgressView(discipline, { ...choices, period });
  const { results, filter } = view;
  const history = listRecordHistory(results, record, filter);
  const podium = listBestMarks(results, record, filter);
  const [standing] = history;

  useHeaderTitle(results.count > 0 ? words.discipline(view.course) : undefined);

  return (
    <Screen>
      <View className="-my-1 flex-row flex-wrap items-center gap-x-3">
        <PeriodChip
          view={view}
          label={t('period.title')}
          value={period}
          onChange={setPeriod}
        />
        <Text variant="small" tone="muted">
          {joinFacts(
            filter.course !== null && words.course(filter.course),
            filter.kind !== null && t(`filter.${filter.kind}`),
            filter.firearmId !== null && firearmName(filter.firearmId)
          )}
        </Text>
      </View>
      {standing ? (
        <Card>
          <RecordHeadline {...standing} />
          <Button
            variant="secondary"
            label={t('records.openSession')}
            onPress={() => openSession(standing.mark.result)}
          />
        </Card>
      ) : (
        <EmptyView
          icon={Medal}
          title={t('records.gone')}
          message={t('records.goneHint')}
        />
      )}
      {podium.length > 1 && (
        <Section title={t('records.runnersUp')}>
          <RowGroup>
            {podium.slice(1).map((mark, at) => {
              const [day = '', ...facts] = words.facts(mark);

              return (
                <MarkRow
                  key={mark.result.id}
                  mark={mark}
                  previous={undefined}
                  leading={
                    <Text weight="semibold" tone="muted" numeric>
                      {at + 2}
                    </Text>
                  }
                  title={day}
                  detail={facts}
                  onPress={() => openSession(mark.result)}
                />
              );
            })}
          </RowGroup>
        </Section>
      )}
      {history.length > 1 && (
        <Section title={t('records.history')}>
          <RowGroup>
            {history.map(step => {
              const [day = '', ...facts] = words.facts(step.mark);

              return (
                <MarkRow
                  {...step}
                  key={step.mark.result.id}
                  title={day}
                  detail={[...facts, !step.previous && t('records.first')]}
                  onPress={() => openSession(step.mark.result)}
                />
              );
            })}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
