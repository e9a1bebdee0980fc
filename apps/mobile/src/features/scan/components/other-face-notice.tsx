import type { OtherFace } from '@shooting/scan/other-face';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import type { ScanSession } from '@/features/scan/hooks/use-scan-session';
import { useDisciplineNames } from '@/lib/discipline-names';

interface Props {
  session: ScanSession;
  other: OtherFace;
  onSwitch: () => void;
  onKeep: () => void;
}

export function OtherFaceNotice({ session, other, onSwitch, onKeep }: Props) {
  const { t } = useTranslation('scan');
  const names = useDisciplineNames();
  const chosen = { discipline: names.discipline(session.discipline.code) };
  const keep = { label: t('otherFace.keep', chosen), onPress: onKeep };
  const change = {
    label: t('otherFace.switch', {
      discipline: names.discipline(other.discipline.code)
    }),
    onPress: onSwitch
  };

  return (
    <Notice
      role="alert"
      tone="warning"
      title={t('otherFace.title', { face: names.face(other.face.code) })}
      message={t(
        session.isFirstCard ? 'otherFace.reason' : 'otherFace.reasonMidSession',
        chosen
      )}
      actions={session.isFirstCard ? [change, keep] : [keep]}
    />
  );
}
