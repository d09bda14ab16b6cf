import {StyleSheet, View} from 'react-native';
import {Card, Shimmer, SkeletonFrame} from '../../components';
import {spacing} from '../../styles';

const CARD_COUNT = 4;

export default function FeedSkeleton() {
  return (
    <SkeletonFrame style={styles.list}>
      {Array.from({length: CARD_COUNT}, (_, index) => (
        <Card key={index} isPadded={false} style={styles.card}>
          <Shimmer width={54} height={148} borderRadius={0} />
          <View style={styles.lines}>
            <Shimmer width="95%" height={14} />
            <Shimmer width="60%" height={14} />
            <Shimmer width="70%" height={10} />
            <Shimmer width="35%" height={14} />
            <Shimmer width="85%" height={10} />
          </View>
        </Card>
      ))}
    </SkeletonFrame>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md, paddingHorizontal: spacing.lg},
  card: {flexDirection: 'row'},
  lines: {flex: 1, justifyContent: 'space-between', padding: spacing.lg},
});
