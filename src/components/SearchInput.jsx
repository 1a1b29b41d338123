import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { InputBox } from './form/InputBox';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** A text filter for a list. `label` is its placeholder and its spoken name. */
export function SearchInput({ label, value, onChangeText, ...inputProps }) {
  const { t } = useTranslation();
  return (
    <InputBox
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon source={Search} color="textMuted" size={18} />}
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
