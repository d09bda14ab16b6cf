import {View} from 'react-native';
import {createStyles} from '../styles';
import Text from './Text';

export default function Timeline({entries, style}) {
  const styles = useStyles();
  return (
    <View role="list" style={style}>
      {entries.map(({key, title, subtitle, date, state = 'done'}, index) => {
        const hasNext = index < entries.length - 1;
        return (
          <View key={key} role="listitem" style={styles.entry}>
            <View style={styles.track}>
              <View style={[styles.dot, styles[state]]} />
              {hasNext && <View style={styles.line} />}
            </View>
            <View style={[styles.texts, hasNext && styles.textsBeforeNext]}>
              <Text variant={state === 'current' ? 'bodyStrong' : 'body'}>
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text variant="caption" color="textSecondary">
                  {subtitle}
                </Text>
              )}
            </View>
            <Text variant="caption" color="textSecondary" style={styles.date}>
              {date}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  entry: {flexDirection: 'row', gap: spacing.md},
  track: {alignItems: 'center', top: 5},
  dot: {width: 10, height: 10, borderRadius: radius.round},
  line: {flex: 1, width: 2, backgroundColor: colors.border},
  done: {backgroundColor: colors.success},
  current: {backgroundColor: colors.accent},
  upcoming: {backgroundColor: colors.borderStrong},
  error: {backgroundColor: colors.error},
  texts: {flex: 1},
  textsBeforeNext: {paddingBottom: 14},
  date: {marginTop: 2},
}));
