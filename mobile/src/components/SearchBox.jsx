import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '../domain/fieldSchemas';
import { useTheme } from '../theme';
import { IconButton } from './IconButton';
import { TextBox } from './InputFrame';

/** A search input. `label` is also its placeholder where it fits, and `trailing` is a button at its end. */
export function SearchBox({ label, value, onChangeText, trailing }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <TextBox
      icon="search-outline"
      role="searchbox"
      aria-label={label}
      placeholder={isLargeText ? t('common.search') : label}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        <>
          {value !== '' && (
            <IconButton
              icon="close-circle"
              color="textMuted"
              size={20}
              label={t('common.clearSearch')}
              onPress={() => onChangeText('')}
            />
          )}
          {trailing}
        </>
      }
    />
  );
}
