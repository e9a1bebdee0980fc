import type { Pair } from '@shooting/domain/progress/comparisons';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import type { Choice } from '@/components/ui/choice.types';
import { SelectField } from '@/components/ui/select-field';
import { SideBySide } from '@/components/ui/side-by-side';
import { EmptyView } from '@/components/ui/states';
import { SIDE_LETTERS } from '@/features/progress/components/comparison-view';

interface Props {
  options: readonly Choice<string>[];
  value: Pair<string>;
  onChange: (value: Pair<string>) => void;
}

/** Picking the other side's choice swaps the two. */
export function SidePickers({ options, value: [a, b], onChange }: Props) {
  return (
    <SideBySide stacks>
      <SelectField
        label={SIDE_LETTERS[0]}
        options={options}
        value={a}
        onChange={id => onChange([id, id === b ? a : b])}
      />
      <SelectField
        label={SIDE_LETTERS[1]}
        options={options}
        value={b}
        onChange={id => onChange([id === a ? b : a, id])}
      />
    </SideBySide>
  );
}

export function NothingToCompare({
  by
}: {
  by: 'sessions' | 'firearms' | 'lots' | 'change';
}) {
  const { t } = useTranslation('progress');

  return (
    <EmptyView
      framed
      icon={Scale}
      tone="neutral"
      title={t('compare.nothing')}
      message={t(`compare.needs.${by}`)}
    />
  );
}
