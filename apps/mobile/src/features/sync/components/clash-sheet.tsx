import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { SideBySide } from '@/components/ui/side-by-side';
import { Text } from '@/components/ui/text';
import { DifferenceList } from '@/features/sync/components/difference-list';
import {
  useClashQuestion,
  withdrawClashQuestion
} from '@/lib/records/clash.store';

export function ClashSheet() {
  const { t } = useTranslation('changes');
  const question = useClashQuestion();

  useEffect(() => withdrawClashQuestion, []);

  return (
    question && (
      <Sheet open title={t('clash.title')} onClose={withdrawClashQuestion}>
        <Text tone="soft">{t('clash.message')}</Text>
        <DifferenceList differences={question.clashes} />
        <SideBySide>
          <Button
            variant="secondary"
            label={t('clash.keepMine')}
            onPress={() => question.answer('mine')}
          />
          <Button
            variant="secondary"
            label={t('clash.keepTheirs')}
            onPress={() => question.answer('theirs')}
          />
        </SideBySide>
      </Sheet>
    )
  );
}
