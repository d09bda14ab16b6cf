import {StyleSheet} from 'react-native';
import {spacing} from '../styles';
import Icon from './Icon';
import ListRow from './ListRow';

const INDICATOR_ICONS = {
  radio: {checked: 'checkmark-circle', unchecked: 'ellipse-outline'},
  checkbox: {checked: 'checkbox', unchecked: 'square-outline'},
};

/** @param {{role: 'radio' | 'checkbox' | 'button'}} props */
export default function OptionRow({option, role, isChecked, onPress}) {
  const icons = INDICATOR_ICONS[role];
  return (
    <ListRow
      role={role}
      aria-label={option.label}
      aria-checked={icons && isChecked}
      accessibilityHint={option.description}
      icon={option.icon}
      tone={option.tone}
      title={option.label}
      titleColor={option.tone === 'error' && !icons ? 'error' : 'text'}
      subtitle={option.description}
      disabled={option.disabled}
      hasChevron={false}
      trailing={
        icons && (
          <Icon
            name={isChecked ? icons.checked : icons.unchecked}
            size={24}
            color={isChecked ? 'primary' : 'textSecondary'}
          />
        )
      }
      onPress={onPress}
      style={[styles.row, option.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 48, paddingHorizontal: 0, paddingVertical: spacing.sm},
  disabled: {opacity: 0.45},
});
