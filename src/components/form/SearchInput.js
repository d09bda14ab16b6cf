import {useTranslation} from 'react-i18next';
import {createStyles} from '../../styles';
import IconButton from '../IconButton';
import Input from './Input';

export default function SearchInput({
  value,
  onChangeText,
  onClear = () => onChangeText(''),
  placeholder,
  isOnHeader,
  ...inputProps
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      icon="search"
      value={value}
      placeholder={placeholder}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        Boolean(value) && (
          <IconButton
            icon="close-circle"
            label={t('clearSearch')}
            onPress={onClear}
          />
        )
      }
      boxStyle={isOnHeader && styles.onHeader}
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({colors, shadows}) => ({
  onHeader: {...shadows.card, borderColor: colors.surface},
}));
