import {View} from 'react-native';
import OptionRow from './OptionRow';
import Sheet from './Sheet';

/** A single choice, or an action menu when `value` is undefined. */
export default function OptionSheet({
  options,
  value,
  onSelect,
  onClose,
  children,
  ...sheetProps
}) {
  function selectOption(option) {
    onClose();
    onSelect(option.value);
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <View>
        {options.map(option => (
          <OptionRow
            key={String(option.value)}
            option={option}
            role={value === undefined ? 'button' : 'radio'}
            isChecked={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}
