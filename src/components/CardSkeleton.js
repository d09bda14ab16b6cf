import {StyleSheet, View} from 'react-native';
import {radius, spacing} from '../styles';
import Card from './Card';
import Shimmer from './Shimmer';

export default function CardSkeleton({style}) {
  return (
    <Card style={[styles.card, style]}>
      <Shimmer width="92%" />
      <Shimmer width="64%" />
      <Shimmer width="48%" height={10} />
      <View style={styles.footer}>
        <Shimmer width={92} />
        <Shimmer width={96} height={22} borderRadius={radius.round} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
