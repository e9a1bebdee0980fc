import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { useOpenQuestion } from '@/components/ui/confirm.store';
import { Sheet } from '@/components/ui/sheet';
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
      <View className="mt-2 flex-row gap-3">
        <Button
          variant="secondary"
          label={question.cancelLabel ?? t('action.cancel')}
          className="flex-1"
          onPress={decline}
        />
        <Button
          variant={question.destructive ? 'danger' : 'primary'}
          label={question.confirmLabel}
          className="flex-1"
          onPress={() => question.answer(true)}
        />
      </View>
    </Sheet>
  );
}
