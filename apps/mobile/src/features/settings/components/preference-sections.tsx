import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SelectRow } from '@/components/ui/select-field';
import { SeasonStartRow } from '@/features/progress';
import { useSetting } from '@/features/settings/hooks/use-setting';
import { useDisciplineChoicesWith } from '@/lib/use-discipline-choices';
import { useCatalogue } from '@/store/catalogue';

const CURRENCIES = [
  'EUR',
  'GBP',
  'CHF',
  'USD',
  'CAD',
  'AUD',
  'MXN',
  'ARS',
  'CLP',
  'COP',
  'PEN',
  'BRL',
  'DKK',
  'NOK',
  'SEK',
  'PLN',
  'CZK',
  'INR'
];

export function ShootingSection() {
  const { t } = useTranslation('settings');
  const mainDiscipline = useSetting('mainDiscipline');
  const disciplines = useDisciplineChoicesWith(
    useCatalogue().find(mainDiscipline.value)
  );
  const hand = useSetting('hand');

  return (
    <Section title={t('shooting')}>
      <RowGroup>
        <SelectRow
          label={t('mainDiscipline')}
          options={disciplines}
          {...mainDiscipline}
        />
        <SelectRow
          label={t('hand.label')}
          options={(['right', 'left'] as const).map(value => ({
            value,
            label: t(`hand.${value}`)
          }))}
          {...hand}
        />
        <SeasonStartRow />
      </RowGroup>
    </Section>
  );
}

export function DisplaySection() {
  const { t } = useTranslation('settings');
  const units = useSetting('units');
  const currency = useSetting('currency');
  const language = useSetting('language');
  const theme = useSetting('theme');

  return (
    <Section title={t('display')}>
      <RowGroup>
        <SelectRow
          label={t('units.label')}
          options={(['metric', 'imperial'] as const).map(value => ({
            value,
            label: t(`units.${value}`)
          }))}
          {...units}
        />
        <SelectRow
          label={t('currency')}
          options={[...new Set([...CURRENCIES, currency.value])].map(value => ({
            value,
            label: value
          }))}
          {...currency}
        />
        <SelectRow
          label={t('language')}
          options={[
            { value: 'system', label: t('followDevice') },
            { value: 'en', label: 'English' },
            { value: 'es', label: 'Español' }
          ]}
          {...language}
        />
        <SelectRow
          label={t('theme.label')}
          options={[
            { value: 'system', label: t('followDevice') },
            { value: 'light', label: t('theme.light') },
            { value: 'dark', label: t('theme.dark') }
          ]}
          {...theme}
        />
      </RowGroup>
    </Section>
  );
}
