import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../styles';

export default function ChipRow({isWrapped, style, ...containerProps}) {
  if (isWrapped) {
    return <View style={[styles.wrapped, style]} {...containerProps} />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, style]}
      contentContainerStyle={styles.scrollContent}
      {...containerProps}
    />
  );
}

// The negative vertical margin offsets the invisible part of the touch targets.
const styles = StyleSheet.create({
  wrapped: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  scrollContent: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
