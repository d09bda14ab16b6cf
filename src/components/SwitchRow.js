import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import ListRow from './ListRow';

export default function SwitchRow({
  title,
  value,
  onChange,
  disabled,
  isPadded = true,
  style,
  ...rowProps
}) {
  // The whole row is the control; the switch only displays the value.
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={Boolean(value)}
      title={title}
      titleLines={3}
      disabled={disabled}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={Boolean(value)} disabled={disabled} />
        </View>
      }
      style={[!isPadded && styles.unpadded, style]}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: {pointerEvents: 'none'},
  unpadded: {paddingHorizontal: 0, paddingVertical: 0},
});
