import { getFace } from '@shooting/domain/disciplines/faces';
import { countRings, zonesOf } from '@shooting/domain/scoring/totals';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeaderMenu } from '@/components/ui/action-sheet';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import {
  GroupSection,
  SeriesTable,
  SessionFigures,
  TargetFilters,
  TargetView,
  useTargetSelection,
  ZoneTable
} from '@/features/analysis';
import { SessionCostSection } from '@/features/costs';
import { SessionHonours } from '@/features/progress';
import { SessionRecommendationsSection } from '@/features/recommendations';
import { ScoreboardSessionSection } from '@/features/scoreboard';
import { MissingSession } from '@/features/sessions';
import { SessionHeadline } from '@/features/session-detail/components/session-headline';
import {
  useSessionDetail,
  type SessionDetail
} from '@/features/session-detail/hooks/use-session-detail';
import { useShareTarget } from '@/features/session-detail/hooks/use-share-target';
import { SyncStatusBanner } from '@/features/sync';

/** For a scoreboard's session whose discipline is not known yet. */
const USUAL_GAUGE_MM = 4.5;

function Detail({ summary, counted, notes, edit, remove }: SessionDetail) {
  const { t } = useTranslation(['sessions', 'analysis']);
  const selection = useTargetSelection(counted);
  const { viewRef, canvasRef, share, isSharing } = useShareTarget(summary);
  const { discipline } = counted;
  const shots = counted.series.flat();
  const firstFace = discipline?.stages[0].face;
  // It asks for a missing discipline, and then comes first.
  const scoreboardSection = <ScoreboardSessionSection sessionId={summary.id} />;

  return (
    <Screen className="pt-4">
      <HeaderMenu
        title={t('route.session')}
        actions={[
          { label: t('action.edit'), icon: Pencil, onPress: edit },
          selection !== null && {
            label: t('detail.share'),
            icon: Share2,
            onPress: share
          },
          {
            label: t('action.delete'),
            icon: Trash,
            destructive: true,
            onPress: remove
          }
        ]}
      />
      {!discipline && scoreboardSection}
      <View className="gap-3">
        <View ref={viewRef} collapsable={false}>
          <Card>
            <SessionHeadline summary={summary} />
            {selection && (
              <TargetView
                {...{ selection, canvasRef }}
                gaugeMm={discipline?.gaugeMm ?? USUAL_GAUGE_MM}
                showsControls={!isSharing}
              />
            )}
          </Card>
        </View>
        {selection && <TargetFilters {...{ selection, discipline }} />}
        {(selection ?? summary.rhythm) && <SessionFigures summary={summary} />}
        <SessionHonours sessionId={summary.id} />
      </View>
      <SyncStatusBanner />
      {discipline && scoreboardSection}
      {selection && <GroupSection selection={selection} />}
      {summary.series.length > 0 && summary.totalsBy !== 'session' && (
        <Section title={t('analysis:series.title')}>
          <SeriesTable
            {...{ summary, counted }}
            highlighted={selection?.seriesAt}
          />
        </Section>
      )}
      {shots.length > 0 && (
        <Section title={t('analysis:zones.title')}>
          <ZoneTable
            zones={zonesOf(
              countRings(shots, discipline?.maxRing ?? 10),
              firstFace ? getFace(firstFace).lowestRing : undefined
            )}
          />
          {!selection && (
            <Text variant="small" tone="muted">
              {t(
                firstFace === null
                  ? 'analysis:target.noPositionsOrFace'
                  : 'analysis:target.noPositions'
              )}
            </Text>
          )}
        </Section>
      )}
      {notes ? (
        <Section title={t('word.notes')}>
          <Card>
            <Text selectable>{notes}</Text>
          </Card>
        </Section>
      ) : null}
      <SessionCostSection sessionId={summary.id} />
      <SessionRecommendationsSection sessionId={summary.id} />
    </Screen>
  );
}

export function SessionDetailScreen({ id }: { id: string }) {
  const detail = useSessionDetail(id);

  return detail ? <Detail key={id} {...detail} /> : <MissingSession />;
}
