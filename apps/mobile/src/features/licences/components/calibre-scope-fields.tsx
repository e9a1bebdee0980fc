import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui/switch-row';
import type { TextFieldProps } from '@/components/ui/text-field';
import { CalibreField } from '@/features/gear';

interface Props {
  calibre: Omit<TextFieldProps, 'label'>;
  excepts: Pick<ComponentProps<typeof SwitchRow>, 'value' | 'onChange'>;
}

export function CalibreScopeFields({ calibre, excepts }: Props) {
  const { t } = useTranslation('licences');

  return (
    <>
      <CalibreField
        label={t('limit.calibre')}
        optional
        cartridgesOnly
        {...calibre}
      />
      {calibre.value.trim() !== '' && (
        <SwitchRow
          label={t('limit.except')}
          className="border-b-0 py-0"
          {...excepts}
        />
      )}
    </>
  );
}
