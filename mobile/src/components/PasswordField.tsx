import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';
import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(props: TextFieldProps) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      secureTextEntry={!shown}
      right={
        <TextInput.Icon
          size={28}
          icon={() => (
            <Icon name={shown ? 'eye-off-outline' : 'eye-outline'} size={22} tone="muted" />
          )}
          accessibilityLabel={t(shown ? 'signIn.hidePassword' : 'signIn.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
