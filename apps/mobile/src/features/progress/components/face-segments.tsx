import {
  isPrintedFace,
  type FaceCode
} from '@shooting/domain/disciplines/faces';
import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/ui/segments';
import { useDisciplineNames } from '@/lib/discipline-names';

interface Props {
  faces: readonly (FaceCode | null)[];
  value: FaceCode | null;
  onChange: (face: FaceCode | null) => void;
}

export function FaceSegments({ faces, ...choice }: Props) {
  const { t } = useTranslation('progress');
  const names = useDisciplineNames();
  const measured = faces.filter(face => face && !isPrintedFace(face));

  // Measured faces share a name, so several are numbered.
  const nameFace = (face: FaceCode) =>
    measured.length > 1 && measured.includes(face)
      ? `${names.face(face)} ${measured.indexOf(face) + 1}`
      : names.face(face);

  return faces.length > 1 ? (
    <Segments
      {...choice}
      label={t('heat.target')}
      options={faces.map(value => ({
        value,
        label: value ? nameFace(value) : t('word.unknown')
      }))}
    />
  ) : null;
}
