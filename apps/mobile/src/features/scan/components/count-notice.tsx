import type { Card } from '@shooting/scan/cards';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';

interface Props {
  card: Card;
  onConfirm: () => void;
}

/** Says when the hits do not match the shots fired, or match only by a guess. */
export function CountNotice({ card, onConfirm }: Props) {
  const { t } = useTranslation('scan');
  const found = card.hits.length;
  const { shotCount = found, isUnsure } = card;

  if (found !== shotCount) {
    return (
      <Notice
        tone="warning"
        title={t('count.differs', {
          count: found,
          shots: t('score.shots', { count: shotCount })
        })}
        message={t(
          found < shotCount ? 'count.addMissing' : 'count.removeExtra'
        )}
        actions={
          found > 0
            ? [
                {
                  label: t('count.accept', { count: found }),
                  onPress: onConfirm
                }
              ]
            : []
        }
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
