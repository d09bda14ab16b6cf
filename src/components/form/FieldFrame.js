import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {spacing} from '../../styles';
import Text from '../Text';

export default function FieldFrame({
  label,
  labelAction,
  error,
  hint,
  children,
  style,
}) {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <View
          style={[styles.labelRow, labelAction && styles.labelRowWithAction]}>
          <Text variant="bodyStrong" style={styles.label}>
            {label}
          </Text>
          {labelAction}
        </View>
      )}
      {children}
      {Boolean(error) && (
        <Text role="alert" aria-live="polite" variant="caption" color="error">
          {error}
        </Text>
      )}
      {Boolean(hint) && !error && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  labelRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  labelRowWithAction: {marginTop: -spacing.md, marginBottom: -spacing.sm},
  label: {flex: 1},
});
