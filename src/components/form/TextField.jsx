import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardController } from 'react-native-keyboard-controller';
import { countCharacters } from '../../domain/text.js';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';
import { InputBox } from './InputBox';

const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/**
 * A text input bound to the form value `name`. The return key moves to the next field, unless
 * `returnKeyType` is given. `characterLimit` shows a counter and never cuts the text short.
 */
export function TextField({ name, label, isOptional, hint, characterLimit, ...inputProps }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const hasOwnReturnKey = inputProps.multiline || inputProps.returnKeyType;
  const counter = Boolean(characterLimit && field.value) && (
    <Text variant="label" color={fieldState.invalid ? 'danger' : 'textMuted'}>
      {t('common.characterCount', { count: countCharacters(field.value), limit: characterLimit })}
    </Text>
  );

  return (
    <FieldFrame
      label={label}
      isOptional={isOptional}
      detail={counter}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <InputBox
        ref={field.ref}
        aria-label={label}
        value={field.value}
        isInvalid={fieldState.invalid}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...(!hasOwnReturnKey && NEXT_FIELD_PROPS)}
        {...inputProps}
      />
    </FieldFrame>
  );
}

/** A `TextField` that hides its text until the user reveals it. */
export function PasswordField(fieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="plain"
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
