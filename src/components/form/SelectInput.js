import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';
import Touchable from '../Touchable';
import FieldFrame from './FieldFrame';
import {useControlStyles} from './useControlStyles';

export default function SelectInput({
  label,
  valueLabel,
  placeholder,
  icon,
  error,
  hint,
  disabled,
  onPress,
  onClear,
  style,
}) {
  const {t} = useTranslation();
  const controlStyles = useControlStyles();
  const canClear = Boolean(valueLabel && onClear) && !disabled;
  const displayedText = valueLabel || placeholder || t('actions.select');

  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <View
        style={[
          controlStyles.box,
          error && controlStyles.invalid,
          disabled && controlStyles.disabled,
          styles.box,
        ]}>
        <Touchable
          aria-label={label}
          aria-valuetext={displayedText}
          disabled={disabled}
          onPress={onPress}
          style={styles.target}>
          {icon && <Icon name={icon} />}
          <Text
            variant="input"
            color={valueLabel ? 'text' : 'textSecondary'}
            numberOfLines={2}
            style={styles.value}>
            {displayedText}
          </Text>
          {!canClear && !disabled && (
            <Icon name="chevron-down" size={18} style={styles.chevron} />
          )}
        </Touchable>
        {canClear && (
          <IconButton
            icon="close-circle"
            label={t('clearField', {label})}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {gap: 0},
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 46,
    paddingVertical: spacing.sm,
  },
  value: {flex: 1},
  chevron: {marginRight: spacing.md},
});
