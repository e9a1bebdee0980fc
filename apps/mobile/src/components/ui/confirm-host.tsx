import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useOpenQuestion } from '@/components/ui/confirm.store';
import { Sheet } from '@/components/ui/sheet';
import { SideBySide } from '@/components/ui/side-by-side';
import { Text } from '@/components/ui/text';

export function ConfirmHost() {
  const { t } = useTranslation();
  const question = useOpenQuestion();

  if (!question) {
    return null;
  }

  const decline = () => question.answer(false);

  return (
    <Sheet key={question.key} open title={question.title} onClose={decline}>
      {question.message !== undefined && (
        <Text tone="soft">{question.message}</Text>
      )}
      <SideBySide className="mt-2">
        <Button
          variant="secondary"
          label={question.cancelLabel ?? t('action.cancel')}
          onPress={decline}
        />
        <Button
          variant={question.destructive ? 'danger' : 'primary'}
          label={question.confirmLabel}
          onPress={() => question.answer(true)}
        />
      </SideBySide>
    </Sheet>
  );
}
