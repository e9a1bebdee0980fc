import { FACE_CODES } from '@shooting/domain/disciplines/faces';
import { range } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/ui/section';
import { SelectField } from '@/components/ui/select-field';
import { SideBySide } from '@/components/ui/side-by-side';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import {
  MAX_RINGS,
  toRingField
} from '@/features/disciplines/discipline-form.domain';
import type { DisciplineForm } from '@/features/disciplines/hooks/use-discipline-form';
import { useDisciplineNames } from '@/lib/discipline-names';

const CLOCKS = ['match-clock', 'seconds', 'duel'] as const;

interface Props {
  form: DisciplineForm;
  at: number;
}

function RingFields({ form, at }: Props) {
  const { t } = useTranslation('disciplines');
  const maxRing = Math.min(
    Math.trunc(Number(form.draft.maxRing)) || MAX_RINGS,
    MAX_RINGS
  );
  const diameters = [
    ['face.innerDiameterMm', t('innerRing')],
    ...range(maxRing).map(ring => [
      toRingField(ring),
      t('ring', { value: maxRing - ring })
    ]),
    ['face.blackDiameterMm', t('black')]
  ];

  return (
    <>
      <Text variant="small" tone="muted">
        {t('ringsHint')}
      </Text>
      <View className="-m-1.5 flex-row flex-wrap">
        {diameters.map(([name, label = '']) => (
          <TextField
            key={name}
            {...form.field(`stages.${at}.${name}`)}
            label={label}
            unit="mm"
            inputMode="decimal"
            className="w-1/2 p-1.5"
          />
        ))}
      </View>
    </>
  );
}

export function StageSection({ form, at }: Props) {
  const { t } = useTranslation('disciplines');
  const names = useDisciplineNames();
  const field = (name: string) => form.field(`stages.${at}.${name}`);
  const isOnly = form.draft.stageCount === '1';
  const { code, isTimedByShot } = form.source.stages[at] ?? {};

  return (
    <Section
      title={isOnly ? t('course') : t('stageNumber', { number: at + 1 })}
    >
      <View className="gap-5">
        {!isOnly && (
          <TextField
            {...field('name')}
            label={t('stageName')}
            placeholder={code && t(`stage.${code}`)}
            optional
          />
        )}
        <SideBySide stacks>
          <TextField
            {...field('seriesCount')}
            label={t(form.source.isByCard ? 'cards' : 'series')}
            inputMode="numeric"
          />
          <SelectField
            {...field('clock')}
            label={t('timing')}
            options={CLOCKS.map(value => ({
              value,
              label: t(`clock.${value}`)
            }))}
          />
        </SideBySide>
        {field('clock').value === 'seconds' && (
          <TextField
            {...field('timing')}
            label={t(isTimedByShot ? 'secondsAShot' : 'seconds')}
            hint={t('secondsHint')}
          />
        )}
        <SelectField
          {...field('face')}
          label={t('target')}
          options={[
            { value: 'measured', label: t('measured') },
            ...FACE_CODES.map(value => ({ value, label: names.face(value) })),
            { value: '', label: t('unknownFace') }
          ]}
        />
        {field('face').value === 'measured' && <RingFields {...{ form, at }} />}
      </View>
    </Section>
  );
}
