import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/button';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';

export function PasswordField(props: TextFieldProps) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);

  return (
    <TextField
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      secureTextEntry={!shown}
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          label={t(shown ? 'action.hideTyping' : 'action.showTyping')}
          tone="muted"
          className="-my-px -mr-3"
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
