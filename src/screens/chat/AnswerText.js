import {StyleSheet, View} from 'react-native';
import {Text} from '../../components';
import {spacing} from '../../styles';

const LIST_MARKER_PATTERN = /^\s*[-*] /;
const BOLD_PATTERN = /\*\*(.+?)\*\*/;
const NO_BREAK_SPACE = '\u00A0';

function Paragraph({text}) {
  // Splitting on the capturing group puts the bold parts at the odd indexes.
  const parts = text.replace(LIST_MARKER_PATTERN, '').split(BOLD_PATTERN);
  return (
    <View style={styles.paragraph}>
      {LIST_MARKER_PATTERN.test(text) && <Text color="textSecondary">•</Text>}
      <Text selectable style={styles.text}>
        {parts.map((part, index) =>
          index % 2 === 1 ? (
            <Text key={index} variant="bodyStrong">
              {part}
            </Text>
          ) : (
            part
          ),
        )}
      </Text>
    </View>
  );
}

/** Shows the two formats that the model may use: bold text and list items. */
export default function AnswerText({text}) {
  return text
    .replaceAll('R$ ', `R$${NO_BREAK_SPACE}`)
    .split('\n')
    .filter(line => line.trim())
    .map((line, index) => <Paragraph key={index} text={line} />);
}

const styles = StyleSheet.create({
  paragraph: {flexDirection: 'row', gap: spacing.sm},
  text: {flexShrink: 1},
});
