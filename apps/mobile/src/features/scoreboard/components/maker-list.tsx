import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Monitor from 'lucide-react-native/icons/monitor';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { useScoreboardLinks } from '@/features/scoreboard/hooks/use-scoreboard-links';
import { MAKERS } from '@/features/scoreboard/makers.constants';

/** Each maker, with the best road that this server has for it. */
export function MakerList({ onChoose }: { onChoose: (maker: string) => void }) {
  const { t } = useTranslation('scoreboard');
  const { links } = useScoreboardLinks();
  const offered = links?.filter(({ providerName }) => providerName) ?? [];
  const ids = [
    ...new Set([
      ...offered
        .map(({ provider }) => provider)
        .filter(id => !MAKERS.some(maker => maker === id)),
      ...MAKERS
    ])
  ];

  return (
    <RowGroup>
      {ids.map(id => {
        const link = offered.find(({ provider }) => provider === id);
        const maker = MAKERS.find(each => each === id) ?? 'other';
        const road =
          link?.kind ??
          (maker === 'paper' || maker === 'other' ? maker : 'file');

        return (
          <ListRow
            key={id}
            icon={
              road === 'paper'
                ? Target
                : road === 'other'
                  ? CircleQuestionMark
                  : Monitor
            }
            title={link?.providerName ?? t(`maker.${maker}.name`)}
            detail={t(`road.${road}`)}
            onPress={() => onChoose(id)}
          />
        );
      })}
    </RowGroup>
  );
}
