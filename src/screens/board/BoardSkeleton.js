import {StyleSheet, View} from 'react-native';
import {CardSkeleton, Shimmer, SkeletonFrame} from '../../components';
import {spacing} from '../../styles';
import ColumnFrame from './ColumnFrame';
import {COLUMN_PADDING} from './useColumnLayout';

export function ColumnSkeleton() {
  return (
    <View style={styles.cards}>
      <CardSkeleton />
      <CardSkeleton />
      <CardSkeleton />
    </View>
  );
}

export default function BoardSkeleton() {
  return (
    <SkeletonFrame style={styles.columns}>
      {[0, 1].map(index => (
        <ColumnFrame key={index} header={<Shimmer width={120} />}>
          <ColumnSkeleton />
        </ColumnFrame>
      ))}
    </SkeletonFrame>
  );
}

const styles = StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row', overflow: 'hidden'},
  cards: {gap: spacing.md, paddingHorizontal: COLUMN_PADDING},
});
