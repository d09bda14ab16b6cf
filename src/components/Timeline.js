import {View} from 'react-native';
import {createStyles} from '../styles';
import Text from './Text';
import Touchable from './Touchable';

function TimelineEntry({entry, hasNext}) {
  const {title, subtitle, date, state = 'done', onPress} = entry;
  const styles = useStyles();
  const Row = onPress ? Touchable : View;
  return (
    <View role="listitem">
      <Row onPress={onPress} style={[styles.entry, onPress && styles.link]}>
        <View style={styles.track}>
          <View style={[styles.dot, styles[state]]} />
          {hasNext && <View style={styles.line} />}
        </View>
        <View style={[styles.texts, hasNext && styles.textsBeforeNext]}>
          <View style={styles.heading}>
            <Text
              variant={state === 'current' ? 'bodyStrong' : 'body'}
              style={styles.texts}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary" style={styles.date}>
              {date}
            </Text>
          </View>
          {Boolean(subtitle) && (
            <Text
              variant={onPress ? 'captionStrong' : 'caption'}
              color={onPress ? 'primary' : 'textSecondary'}>
              {subtitle}
            </Text>
          )}
        </View>
      </Row>
    </View>
  );
}

/** An entry with `onPress` shows its subtitle as a link. */
export default function Timeline({entries, style}) {
  return (
    <View role="list" style={style}>
      {entries.map((entry, index) => (
        <TimelineEntry
          key={entry.key}
          entry={entry}
          hasNext={index < entries.length - 1}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({colors, radius, spacing, touchTarget}) => ({
  entry: {flexDirection: 'row', gap: spacing.md},
  link: {minHeight: touchTarget},
  track: {alignItems: 'center', top: 5},
  dot: {width: 10, height: 10, borderRadius: radius.round},
  line: {flex: 1, width: 2, backgroundColor: colors.border},
  done: {backgroundColor: colors.success},
  current: {backgroundColor: colors.accent},
  upcoming: {backgroundColor: colors.borderStrong},
  error: {backgroundColor: colors.error},
  texts: {flex: 1},
  heading: {flexDirection: 'row', gap: spacing.md},
  textsBeforeNext: {paddingBottom: 14},
  date: {marginTop: 2},
}));
