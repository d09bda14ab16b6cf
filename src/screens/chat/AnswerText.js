import {View} from 'react-native';
import {Text} from '../../components';
import {createStyles, spacing} from '../../styles';

const NO_BREAK_SPACE = '\u00A0';

function getTextProps({kind, spans, depth}) {
  if (kind === 'heading') {
    return {variant: 'cardTitle', role: 'heading'};
  }
  // A paragraph that is all in italics is a footnote.
  const isNote = depth === 0 && spans.every(span => span.is_italic);
  if (isNote) {
    return {variant: 'caption', color: 'textSecondary'};
  }
  return {variant: 'body', color: kind === 'quote' ? 'textSecondary' : 'text'};
}

/** @param {{block: import('../../api/schema').TextBlock}} props */
function Block({block}) {
  const styles = useStyles();
  const textProps = getTextProps(block);
  const indentCount = block.marker ? block.depth - 1 : block.depth;
  // The app's typeface has no italic, so both emphases are bold.
  const isEmphasized = span =>
    textProps.variant === 'body' && (span.is_bold || span.is_italic);

  return (
    <View
      style={[
        styles.block,
        block.kind === 'quote' && styles.quote,
        {marginLeft: indentCount * spacing.lg},
      ]}>
      {block.marker && <Text color="textSecondary">{block.marker}</Text>}
      <Text selectable {...textProps} style={styles.text}>
        {block.spans.map((span, index) => (
          <Text
            key={index}
            variant={isEmphasized(span) ? 'bodyStrong' : textProps.variant}
            color={textProps.color}
            style={span.is_struck && styles.struck}>
            {span.text.replaceAll('R$ ', `R$${NO_BREAK_SPACE}`)}
          </Text>
        ))}
      </Text>
    </View>
  );
}

/** Draws the blocks that the server parsed from an answer's Markdown. */
export default function AnswerText({blocks}) {
  return blocks.map((block, index) => <Block key={index} block={block} />);
}

const useStyles = createStyles(({colors}) => ({
  block: {flexDirection: 'row', gap: spacing.sm},
  quote: {
    borderLeftWidth: 3,
    borderLeftColor: colors.borderStrong,
    paddingLeft: spacing.md,
  },
  text: {flexShrink: 1},
  struck: {textDecorationLine: 'line-through'},
}));
