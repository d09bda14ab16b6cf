import {StyleSheet, View} from 'react-native';
import {radius, spacing} from '../styles';
import Card from './Card';
import CardSkeleton from './CardSkeleton';
import Shimmer from './Shimmer';
import SkeletonFrame from './SkeletonFrame';

function RowSkeleton() {
  return (
    <Card style={styles.row}>
      <Shimmer width={40} height={40} borderRadius={radius.control} />
      <View style={styles.rowTexts}>
        <Shimmer width="70%" />
        <Shimmer width="45%" height={10} />
      </View>
    </Card>
  );
}

export default function ListSkeleton({count = 4, variant = 'card', style}) {
  const Item = variant === 'row' ? RowSkeleton : CardSkeleton;
  return (
    <SkeletonFrame style={[styles.list, style]}>
      {Array.from({length: count}, (_, index) => (
        <Item key={index} />
      ))}
    </SkeletonFrame>
  );
}

const styles = StyleSheet.create({
  list: {
    flexShrink: 1,
    overflow: 'hidden',
    padding: spacing.lg,
    gap: spacing.md,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  rowTexts: {flex: 1, gap: spacing.sm},
});
