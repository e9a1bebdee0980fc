import { getFace } from '@shooting/domain/disciplines/faces';
import { countRings, listZones } from '@shooting/domain/scoring/totals';
import { getFirstCard } from '@shooting/domain/sessions/session-source';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import Trophy from 'lucide-react-native/icons/trophy';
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
  ShotStepper,
  TargetFilters,
  TargetView,
  useTargetSelection,
  ZoneTable
} from '@/features/analysis';
import { SessionCostSection } from '@/features/costs';
import { SessionRecords } from '@/features/progress';
import { SessionRecommendationsSection } from '@/features/recommendations';
import {
  CardWarnings,
  ScoreboardSessionSection,
  useMarkMatch,
  useWatchedSession
} from '@/features/scoreboard';
import { MissingSession } from '@/features/sessions';
import { SessionHeadline } from '@/features/session-detail/components/session-headline';
import { SessionSightsSection } from '@/features/session-detail/components/session-sights-section';
import {
  useSessionDetail,
  type SessionDetail
} from '@/features/session-detail/hooks/use-session-detail';
import { useShareTarget } from '@/features/session-detail/hooks/use-share-target';
import { SyncStatusBanner } from '@/features/sync';
import { useAppNavigation } from '@/lib/use-app-navigation';

/** For a scoreboard's session whose discipline is not known yet. */
const USUAL_GAUGE_MM = 4.5;

function Detail({ summary, counted, notes, edit, remove }: SessionDetail) {
  const { t } = useTranslation(['sessions', 'analysis', 'scoreboard']);
  const isLive = useWatchedSession(summary);
  const markMatch = useMarkMatch();
  const navigation = useAppNavigation();
  const selection = useTargetSelection(counted, {
    isLive,
    isTimedBySeries: getFirstCard(summary)?.status?.isTimedBySeries
  });
  const hasTarget = selection?.hasPositions ?? false;
  const { viewRef, canvasRef, share, isSharing } = useShareTarget(summary);
  const { discipline } = counted;
  const gaugeMm = discipline?.gaugeMm ?? USUAL_GAUGE_MM;
  const shots = counted.series.flat();
  const firstFace = discipline?.stages[0].face;
  // It asks for a missing discipline, and then comes first.
  const scoreboardSection = (
    <ScoreboardSessionSection sessionId={summary.id} isLive={isLive} />
  );

  return (
    <Screen
      className="pt-4"
      footer={
        selection?.step && (
          <ShotStepper {...{ selection, gaugeMm }} step={selection.step} />
        )
      }
    >
      <HeaderMenu
        title={t('route.session')}
        actions={[
          { label: t('action.edit'), icon: Pencil, onPress: edit },
          summary.countsForScore && {
            label: t('detail.compare'),
            icon: Scale,
            onPress: () =>
              navigation.navigate('Compare', {
                discipline: discipline?.code,
                id: summary.id
              })
          },
          summary.total !== null && {
            label: t(
              summary.isMatch
                ? 'scoreboard:matches.unmark'
                : 'scoreboard:matches.mark'
            ),
            icon: Trophy,
            onPress: () => markMatch(summary.id, !summary.isMatch)
          },
          hasTarget && {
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
      {!isLive && <CardWarnings summary={summary} />}
      <View className="gap-3">
        <View ref={viewRef} collapsable={false}>
          <Card>
            <SessionHeadline summary={summary} isLive={isLive} />
            {selection && hasTarget && (
              <TargetView
                {...{ selection, canvasRef, gaugeMm }}
                showsControls={!isSharing}
              />
            )}
          </Card>
        </View>
        {selection &&
          !selection.isSighting &&
          (hasTarget || summary.rhythm) && (
            <>
              <TargetFilters {...{ selection, discipline }} />
              <SessionFigures summary={summary} />
            </>
          )}
        <SessionRecords sessionId={summary.id} />
      </View>
      {/* Below the target while it is live, where a passing warning moves nothing. */}
      {isLive && <CardWarnings summary={summary} />}
      <SyncStatusBanner />
      {discipline && scoreboardSection}
      {selection && <GroupSection {...{ selection, discipline }} />}
      {selection && discipline && (
        <SessionSightsSection
          {...{ summary, selection }}
          distanceM={discipline.distanceM}
        />
      )}
      {summary.series.length > 0 && summary.totalsBy !== 'session' && (
        <Section title={t('analysis:series.title')}>
          <SeriesTable {...{ summary, counted, selection }} />
        </Section>
      )}
      {shots.length > 0 && (
        <Section title={t('analysis:zones.title')}>
          <ZoneTable
            zones={listZones(
              countRings(shots, discipline?.maxRing ?? 10),
              firstFace ? getFace(firstFace).lowestRing : undefined
            )}
          />
          {!hasTarget && (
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
