import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import {createStyles} from '../styles';
import SectionTitle from './SectionTitle';

/** Marks where each run of items with the same `getGroup(item)` starts and ends. */
export function groupRows(items, getGroup) {
  const groups = items.map(getGroup);
  return items.map((item, index) => ({
    id: item.id,
    item,
    isFirst: groups[index] !== groups[index - 1],
    isLast: groups[index] !== groups[index + 1],
  }));
}

/** One row of a titled card, for a virtualized list that cannot nest its rows. */
export default function GroupedRow({title, isFirst, isLast, children}) {
  const styles = useStyles();
  return (
    <>
      {isFirst && <SectionTitle title={title} style={styles.title} />}
      <View
        style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
        {children}
        {!isLast && <Divider />}
      </View>
    </>
  );
}

const useStyles = createStyles(({colors, radius, shadows, spacing}) => ({
  title: {marginBottom: spacing.md},
  row: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    ...shadows.card,
    marginBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
