import {View} from 'react-native';
import {createStyles} from '../../styles';
import {COLUMN_GAP, useColumnLayout} from './useColumnLayout';

export default function ColumnFrame({header, children, ...viewProps}) {
  const styles = useStyles();
  const {snapInterval} = useColumnLayout();
  return (
    <View style={[styles.slot, {width: snapInterval}]}>
      <View style={styles.column} {...viewProps}>
        <View style={styles.header}>{header}</View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  slot: {height: '100%', paddingLeft: COLUMN_GAP, paddingVertical: spacing.lg},
  column: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
  },
}));
