import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from './IconButton';
import {TextField, type TextFieldProps} from './TextField';

export function PasswordField(props: TextFieldProps): ReactElement {
  const {t} = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      secureTextEntry={!shown}
      trailing={
        <IconButton
          icon={shown ? 'eyeOff' : 'eye'}
          label={t(shown ? 'common.hideTyping' : 'common.showTyping')}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
