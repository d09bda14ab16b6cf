import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip, ChipRow} from '../../components';
import {SWITCH_FILTER_NAMES} from './searchFilters';

const SHEET_FILTER_NAMES = [
  'uf',
  'municipalities',
  'distance',
  'buyer',
  'status',
  'modality',
  'value',
  'deadline',
  'portal',
];

/** Shows the active filters, which a tap removes, and then the other filters. */
export default function FilterChips({activeFilters, onChange, onOpenSheet}) {
  const {t} = useTranslation('search');
  const isInactive = name =>
    !activeFilters.some(filter => filter.name === name);

  // The key scrolls the row back to the active filters when they change.
  return (
    <ChipRow key={activeFilters.length}>
      {activeFilters.map(({label, removal}) => (
        <Chip
          key={label}
          isOnHeader
          isSelected
          label={label}
          onRemove={() => onChange(removal)}
          style={styles.activeChip}
        />
      ))}
      {SHEET_FILTER_NAMES.filter(isInactive).map(name => (
        <Chip
          key={name}
          isOnHeader
          label={t(`filters.${name}`)}
          trailingIcon="chevron-down"
          onPress={() => onOpenSheet(name)}
        />
      ))}
      {SWITCH_FILTER_NAMES.filter(isInactive).map(name => (
        <Chip
          key={name}
          isOnHeader
          label={t(`filters.${name}`)}
          onPress={() => onChange({[name]: true})}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({activeChip: {maxWidth: 260}});
