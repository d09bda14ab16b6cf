import {useEffect, useRef} from 'react';
import {useWindowDimensions} from 'react-native';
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
  const {width: windowWidth} = useWindowDimensions();
  const scrollRef = useRef(null);
  const chipCenters = useRef({});

  // A row wider than the screen centers the selected chip.
  useEffect(() => {
    const center = chipCenters.current[value] ?? 0;
    scrollRef.current?.scrollTo({x: Math.max(0, center - windowWidth / 2)});
  }, [value, windowWidth]);

  function storeChipCenter(option, {x, width}) {
    chipCenters.current[option] = x + width / 2;
  }

  return (
    <ChipRow ref={scrollRef} {...rowProps}>
      {values.map(option => (
        <Chip
          key={option}
          isOnHeader
          role={chipRole}
          label={getLabel(option)}
          isSelected={option === value}
          onLayout={({nativeEvent}) =>
            storeChipCenter(option, nativeEvent.layout)
          }
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
