import { MIN_GROUP_SHOTS } from '@shooting/domain/analysis/face-figures';
import { derivedId } from '@shooting/domain/schemas/derived-ids';
import type { SessionSummary } from '@shooting/domain/sessions/session-summary';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import {
  SightCorrectionCard,
  useSightEntries,
  type TargetSelection
} from '@/features/analysis';
import { useAppNavigation } from '@/lib/use-app-navigation';

interface Props {
  summary: SessionSummary;
  selection: TargetSelection;
  distanceM: number;
}

/** The correction for the hits that the target shows. Each stage or series can be logged once. */
export function SessionSightsSection({ summary, selection, distanceM }: Props) {
  const { t } = useTranslation('analysis');
  const navigation = useAppNavigation();
  const { id, firearmId, day } = summary;
  const { group, stage, seriesAt } = selection;
  const entries = useSightEntries(firearmId);
  const entryId = derivedId(
    'sight',
    id,
    seriesAt === null ? `stage ${stage}` : `series ${seriesAt}`
  );

  if (entries.some(entry => entry.id === entryId)) {
    return (
      <Notice
        tone="success"
        message={t('sights.logged')}
        actions={[
          {
            label: t('sights.openEntry'),
            onPress: () => navigation.navigate('SightForm', { id: entryId })
          }
        ]}
      />
    );
  }

  return group && group.shots >= MIN_GROUP_SHOTS ? (
    <SightCorrectionCard
      {...{ group, distanceM, firearmId, entryId }}
      noFirearmMessage={t('sights.needsFirearm')}
      caution={
        entries.some(({ date }) => date >= day)
          ? t('sights.movedSince')
          : undefined
      }
    />
  ) : null;
}
