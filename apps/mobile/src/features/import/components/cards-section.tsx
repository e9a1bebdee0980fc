import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FoldedRows } from '@/components/ui/folded-rows';
import { Section } from '@/components/ui/section';
import { CardDetails } from '@/features/import/components/card-details';
import { CardRow } from '@/features/import/components/card-row';
import type {
  CardPicks,
  PickedCard
} from '@/features/import/hooks/use-card-picks';

interface Props {
  picks: CardPicks;
  attention: number;
  onRepick?: () => void;
}

const isIncomplete = ({ discipline, day }: PickedCard) => !discipline || !day;

/** The picked cards. One at a time shows its details: the one tapped, or else the first that lacks something. */
export function CardsSection({ picks, attention, onRepick }: Props) {
  const { t } = useTranslation('imports');
  const [tapped, setTapped] = useState<{ key?: string; attention: number }>();
  const { picked } = picks;
  const [only] = picked.length === 1 ? picked : [];
  const waiting = picked.find(isIncomplete);
  const openKey = tapped?.attention === attention ? tapped.key : waiting?.key;

  return (
    <Section
      title={t('count.cards', { count: picked.length })}
      action={onRepick && { label: t('pick.change'), onPress: onRepick }}
    >
      <FoldedRows
        items={
          waiting
            ? [waiting, ...picked.filter(each => each !== waiting)]
            : picked
        }
        empty={t('pick.needsOne')}
      >
        {each => (
          <Fragment key={each.key}>
            <CardRow
              listed={each}
              isIncomplete={!only && isIncomplete(each)}
              onPress={
                only
                  ? undefined
                  : () =>
                      setTapped({
                        key: each.key === openKey ? undefined : each.key,
                        attention
                      })
              }
            />
            {!only && each.key === openKey && (
              <View className="border-b border-line bg-page p-4">
                <CardDetails picked={each} {...{ picks, attention }} />
              </View>
            )}
          </Fragment>
        )}
      </FoldedRows>
      {only && <CardDetails picked={only} {...{ picks, attention }} />}
    </Section>
  );
}
