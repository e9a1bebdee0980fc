import { countMisses, type Card } from '@shooting/scan/cards';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';

interface Props {
  card: Card;
  onConfirm: () => void;
  onChange: (card: Card) => void;
}

/** Says when the hits do not match the shots fired, or match only by a guess. */
export function CountNotice({ card, onConfirm, onChange }: Props) {
  const { t } = useTranslation('scan');
  const found = card.hits.length;
  const counted = found + countMisses(card);
  const { shotCount = found, isUnsure } = card;

  if (counted !== shotCount) {
    const misses = shotCount - found;
    const accept = {
      label: t('count.accept', { count: counted }),
      onPress: onConfirm
    };
    const scoreAsMisses = {
      label: t('count.missed', { count: misses }),
      onPress: () => onChange({ ...card, misses, isUnsure: false })
    };

    return (
      <Notice
        tone="warning"
        title={t('count.differs', {
          count: found,
          shots: t('score.shots', { count: shotCount })
        })}
        message={t(misses > 0 ? 'count.addMissing' : 'count.removeExtra')}
        actions={[
          ...(counted > 0 ? [accept] : []),
          ...(misses > 0 ? [scoreAsMisses] : [])
        ]}
      />
    );
  }

  return (
    isUnsure && (
      <Notice
        tone="warning"
        title={t('count.unsure')}
        message={t('count.unsureAdvice')}
        actions={[{ label: t('count.checked'), onPress: onConfirm }]}
      />
    )
  );
}
