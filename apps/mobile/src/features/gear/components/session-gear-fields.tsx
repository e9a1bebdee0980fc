import type { SessionGear } from '@shooting/domain/schemas/session.schema';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FirearmSelect } from '@/features/gear/components/firearm-select';
import { LotSelect } from '@/features/gear/components/lot-select';
import { OtherLotsField } from '@/features/gear/components/other-lots-field';

interface Props {
  value: SessionGear;
  /** Gets every field, with undefined for those that were cleared. */
  onChange: (gear: SessionGear) => void;
  /** Of the one session that is being entered, which can then be split between lots. */
  seriesCount?: number;
}

export function SessionGearFields({ value, onChange, seriesCount }: Props) {
  const { t } = useTranslation('gear');
  const { firearmId, ammoLotId, ammoProfileId, pricePerRound, otherLots } =
    value;
  const change = (changes: SessionGear) =>
    onChange({
      firearmId,
      ammoLotId,
      ammoProfileId,
      pricePerRound,
      otherLots,
      ...changes
    });

  return (
    <View className="gap-4">
      <FirearmSelect
        label={t('firearm.one')}
        noneLabel={t('word.none')}
        value={firearmId ?? null}
        onChange={id => change({ firearmId: id ?? undefined })}
      />
      <LotSelect firearmId={firearmId} value={value} onChange={change} />
      {seriesCount !== undefined &&
        (ammoLotId ?? ammoProfileId ?? otherLots) && (
          <OtherLotsField
            firearmId={firearmId}
            seriesCount={seriesCount}
            value={otherLots ?? []}
            onChange={lots =>
              change({ otherLots: lots.length > 0 ? lots : undefined })
            }
          />
        )}
    </View>
  );
}
