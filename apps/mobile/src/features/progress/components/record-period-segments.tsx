import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/ui/segments';
import type { RecordPeriodChoice } from '@/features/progress/hooks/use-record-period';

export function RecordPeriodSegments({
  period,
  setPeriod,
  year
}: RecordPeriodChoice) {
  const { t } = useTranslation('progress');

  return (
    <Segments
      label={t('records.period')}
      value={period}
      onChange={setPeriod}
      options={[
        { value: 'all', label: t('records.allTime') },
        { value: 'season', label: t('records.season', { year }) }
      ]}
    />
  );
}
