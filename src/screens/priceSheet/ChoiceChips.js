import {Chip, ChipRow, FieldFrame} from '../../components';

/** A single choice among a few `values`. */
export default function ChoiceChips({
  values,
  value,
  getLabel,
  disabled,
  onChange,
  ...frameProps
}) {
  return (
    <FieldFrame {...frameProps}>
      <ChipRow isWrapped role="radiogroup">
        {values.map(option => (
          <Chip
            key={String(option)}
            role="radio"
            aria-checked={option === value}
            label={getLabel(option)}
            isSelected={option === value}
            disabled={disabled && option !== value}
            onPress={disabled ? undefined : () => onChange(option)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
