import Maximize from 'lucide-react-native/icons/maximize';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/button';

interface Props {
  isWhole: boolean;
  onChange: (isWhole: boolean) => void;
}

export function ZoomButton({ isWhole, onChange }: Props) {
  const { t } = useTranslation('analysis');

  return (
    <IconButton
      variant="secondary"
      icon={isWhole ? ZoomIn : Maximize}
      label={t(isWhole ? 'target.zoomToGroup' : 'target.wholeFace')}
      onPress={() => onChange(!isWhole)}
    />
  );
}
