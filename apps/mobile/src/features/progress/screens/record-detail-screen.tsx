import { getResults } from '@shooting/domain/progress/progress';
import { podiumOf, riseOf } from '@shooting/domain/progress/records';
import Medal from 'lucide-react-native/icons/medal';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RowGroup } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { EmptyView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { MarkRow } from '@/features/progress/components/mark-row';
import { RecordHeadline } from '@/features/progress/components/record-headline';
import { RecordPeriodSegments } from '@/features/progress/components/record-period-segments';
import { useProgress } from '@/features/progress/hooks/use-progress';
import { useProgressLinks } from '@/features/progress/hooks/use-progress-links';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import { useRecordPeriod } from '@/features/progress/hooks/use-record-period';
import { useDisciplineNames } from '@/lib/discipline-names';
import { useHeaderTitle } from '@/lib/use-app-navigation';

/** These come from an address, so they may be anything. */
export interface RecordDetailProps {
  discipline: string;
  record: string;
  period?: string;
}

export function RecordDetailScreen({
  discipline,
  record,
  period
}: RecordDetailProps) {
  const { t, words } = useProgressWords();
  const names = useDisciplineNames();
  const { openSession } = useProgressLinks();
  const progress = useProgress();
  const choice = useRecordPeriod(period === 'season' ? period : 'all');
  const code = Object.keys(progress).find(each => each === discipline);
  const rise = code
    ? riseOf(getResults(progress, code), record, choice.range)
    : [];
  const podium = code
    ? podiumOf(getResults(progress, code), record, choice.range)
    : [];
  const [standing] = rise;

  useHeaderTitle(code && names.discipline(code));

  return (
    <Screen>
      <RecordPeriodSegments {...choice} />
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
      {rise.length > 1 && (
        <Section title={t('records.history')}>
          <RowGroup>
            {rise.map(step => {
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
