import type { Face } from '@shooting/domain/disciplines/faces';
import { scorePosition } from '@shooting/domain/scoring/score-position';
import type { Card } from '@shooting/scan/cards';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Eye from 'lucide-react-native/icons/eye';
import Plus from 'lucide-react-native/icons/plus';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import Trash from 'lucide-react-native/icons/trash';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { formatShot } from '@/features/analysis';
import { HitBoard } from '@/features/scan/components/hit-board';
import { useHitEditor } from '@/features/scan/hooks/use-hit-editor';
import type { ScanSession } from '@/features/scan/hooks/use-scan-session';
import { useFormat } from '@/lib/format/use-format';

export interface CardProps {
  session: ScanSession;
  card: Card;
  face: Face;
}

const NUDGES = [
  { name: 'left', icon: ArrowLeft, right: -1, up: 0 },
  { name: 'up', icon: ArrowUp, right: 0, up: 1 },
  { name: 'down', icon: ArrowDown, right: 0, up: -1 },
  { name: 'right', icon: ArrowRight, right: 1, up: 0 }
] as const;

export function HitEditorSection({ session, card, face }: CardProps) {
  const { t } = useTranslation('scan');
  const format = useFormat();
  const editor = useHitEditor(card, session.setCard);
  const { gaugeMm, scoring } = session.discipline;

  return (
    <View className="gap-2">
      <HitBoard face={face} editor={editor} photo={session.photo} />
      <View className="flex-row items-center gap-1.5">
        {editor.hit ? (
          <>
            {NUDGES.map(({ name, icon, right, up }) => (
              <IconButton
                key={name}
                variant="secondary"
                icon={icon}
                repeats
                label={t(`hits.move.${name}`)}
                className="flex-1"
                onPress={() => editor.nudge(right, up)}
              />
            ))}
            <IconButton
              variant="danger"
              icon={Trash}
              label={t('hits.remove')}
              className="flex-1"
              onPress={editor.remove}
            />
          </>
        ) : (
          <Text variant="small" tone="muted" className="flex-1">
            {t(
              card.hits.some(hit => hit.doubtful)
                ? 'hits.hintDoubtful'
                : 'hits.hint'
            )}
          </Text>
        )}
        {!editor.hit && !editor.closeUp && (
          <IconButton
            variant="secondary"
            icon={RotateCwSquare}
            repeats
            label={t('hits.turn')}
            onPress={() => session.turn(card)}
          />
        )}
        <IconButton
          variant="secondary"
          icon={editor.closeUp ? ZoomOut : ZoomIn}
          label={t(editor.closeUp ? 'hits.whole' : 'hits.closeUp')}
          onPress={editor.toggleCloseUp}
        />
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        {card.hits.map((hit, place) => {
          const value = formatShot(
            format,
            scorePosition(face, gaugeMm, hit),
            scoring
          );

          return (
            <Chip
              key={place}
              label={value}
              aria-label={t(hit.doubtful ? 'hits.doubtfulOne' : 'hits.one', {
                number: place + 1,
                value
              })}
              icon={hit.doubtful ? Eye : undefined}
              selected={place === editor.selected}
              onPress={() => editor.choose(place)}
            />
          );
        })}
        <Chip icon={Plus} label={t('hits.add')} onPress={editor.addBeside} />
      </View>
    </View>
  );
}
