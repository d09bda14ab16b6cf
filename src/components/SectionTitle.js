import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles';
import Text from './Text';

export default function SectionTitle({title, trailing, style}) {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
});
