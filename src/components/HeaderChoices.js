import Chip from './Chip';
import ChipRow from './ChipRow';

/** A header's row of chips, of which the one for `value` is selected. */
export default function HeaderChoices({
  values,
  value,
  getLabel,
  chipRole = 'button',
  onChange,
  ...rowProps
}) {
  return (
    <ChipRow {...rowProps}>
      {values.map(option => (
        <Chip
          key={option}
          isOnHeader
          role={chipRole}
          label={getLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
