import {View} from 'react-native';
import ListSkeleton from './ListSkeleton';
import OptionRow from './OptionRow';
import QueryView from './QueryView';
import Sheet from './Sheet';

/**
 * A single choice, or an action menu when `value` is undefined. With `query`,
 * no option is offered until that query has loaded.
 */
export default function OptionSheet({
  options,
  query,
  value,
  onSelect,
  onClose,
  header,
  children,
  ...sheetProps
}) {
  function selectOption(option) {
    onClose();
    onSelect(option.value);
  }

  const renderOptions = () => (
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
  );

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {header}
      {query ? (
        <QueryView
          query={query}
          skeleton={<ListSkeleton variant="row" count={3} />}>
          {renderOptions}
        </QueryView>
      ) : (
        renderOptions()
      )}
      {children}
    </Sheet>
  );
}
