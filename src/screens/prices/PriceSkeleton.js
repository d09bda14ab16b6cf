import {StyleSheet} from 'react-native';
import {Card, CardSkeleton, Shimmer, SkeletonFrame} from '../../components';
import {radius, spacing} from '../../styles';

export default function PriceSkeleton() {
  return (
    <SkeletonFrame style={styles.list}>
      <Card style={styles.card}>
        <Shimmer width="45%" height={10} />
        <Shimmer width="55%" height={34} />
        <Shimmer width="100%" height={10} borderRadius={radius.round} />
        <Shimmer width="80%" height={10} />
      </Card>
      <CardSkeleton />
      <CardSkeleton />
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
  card: {gap: spacing.lg},
});
