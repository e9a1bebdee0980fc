import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BareInput } from '@/components/styled/bare-input';
import { IconButton } from '@/components/ui/button';
import { getFieldClasses } from '@/components/ui/field-frame';
import { Icon } from '@/components/ui/icon';

interface Props {
  /** Shown as the placeholder. */
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: Props) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);

  return (
    <View className={getFieldClasses(undefined, focused)}>
      <Icon icon={Search} tone="muted" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('action.clear')}
          tone="muted"
          className="-my-px -mr-3"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
