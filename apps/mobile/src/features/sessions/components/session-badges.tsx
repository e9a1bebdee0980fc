import { needsGear } from '@shooting/domain/gear/gear-usage';
import { isFutureDated } from '@shooting/domain/progress/pending-sessions';
import type { SessionSummary } from '@shooting/domain/sessions/session-summary';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { DEVICE_CLOCK } from '@/lib/use-today';

interface Props {
  summary: SessionSummary;
  isUnsent: boolean;
}

export function SessionBadges({ summary, isUnsent }: Props) {
  const { t } = useTranslation(['sessions', 'gear']);
  const { isMatch, isEdited, disciplineCode } = summary;
  const lacksGear = summary.source === 'scoreboard' && needsGear(summary);
  const isFuture = isFutureDated(summary, DEVICE_CLOCK);

  return isMatch ||
    isEdited ||
    isUnsent ||
    lacksGear ||
    isFuture ||
    !disciplineCode ? (
    <View className="flex-row flex-wrap gap-1.5">
      {isMatch && <Badge label={t('badge.match')} tone="accent" />}
      {isEdited && <Badge label={t('badge.edited')} />}
      {!disciplineCode && (
        <Badge label={t('badge.needsDiscipline')} tone="warning" />
      )}
      {isFuture && <Badge label={t('badge.future')} tone="warning" />}
      {lacksGear && <Badge label={t('gear:assign.needsGear')} />}
      {isUnsent && <Badge label={t('badge.unsent')} icon={CloudUpload} />}
    </View>
  ) : null;
}
