import {StyleSheet, View} from 'react-native';
import {
  ListSkeleton,
  OptionRow,
  QueryView,
  SearchInput,
  Text,
} from '../../components';

const MAX_QUERY_LENGTH = 100;

/** Searches a reference table. `query` holds the results for `text`. */
export default function Lookup({
  labels,
  text,
  query,
  autoFocus = true,
  getKey = entry => entry.code,
  describeEntry,
  onChangeText,
  onSelect,
  onClose,
}) {
  function selectEntry(entry) {
    onClose();
    onSelect(entry);
  }

  return (
    <>
      <SearchInput
        autoFocus={autoFocus}
        value={text}
        placeholder={labels.placeholder}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={onChangeText}
      />
      <View style={styles.results}>
        {query.isEnabled ? (
          <QueryView
            query={query}
            skeleton={<ListSkeleton variant="row" count={3} />}
            isEmpty={entries => entries.length === 0}
            empty={<Text color="textSecondary">{labels.empty}</Text>}>
            {entries =>
              entries.map(entry => (
                <OptionRow
                  key={getKey(entry)}
                  role="button"
                  option={describeEntry(entry)}
                  onPress={() => selectEntry(entry)}
                />
              ))
            }
          </QueryView>
        ) : (
          <Text color="textSecondary">{labels.hint}</Text>
        )}
      </View>
    </>
  );
}

// The minimum height keeps the sheet from resizing with each keystroke.
const styles = StyleSheet.create({results: {minHeight: 260}});
