import {Text} from 'react-native';
import {createStyles} from '../../styles';

/** Inline content for a `Text`. The offsets of `ranges` are in code points. */
export default function HighlightedText({text, ranges = []}) {
  const styles = useStyles();
  const characters = Array.from(text);
  const sliceText = (start, end) => characters.slice(start, end).join('');
  return [
    sliceText(0, ranges[0]?.start),
    ...ranges.flatMap(({start, end}, index) => [
      <Text key={start} style={styles.highlight}>
        {sliceText(start, end)}
      </Text>,
      sliceText(end, ranges[index + 1]?.start),
    ]),
  ];
}

const useStyles = createStyles(({colors}) => ({
  highlight: {color: colors.text, backgroundColor: colors.highlight},
}));
