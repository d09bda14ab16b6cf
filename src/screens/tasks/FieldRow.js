import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles';

/** A wide field beside a narrow one, such as a date and its time. */
export default function FieldRow({children}) {
  const [wideField, narrowField] = Children.toArray(children);
  return (
    <View style={styles.row}>
      <View style={styles.wide}>{wideField}</View>
      {narrowField && <View style={styles.narrow}>{narrowField}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  wide: {flex: 1},
  narrow: {width: '30%'},
});
