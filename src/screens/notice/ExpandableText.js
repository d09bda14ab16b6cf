import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, TextLink} from '../../components';
import {spacing} from '../../styles';

// Exceeds one line on a phone, so that a collapsed text is always truncated.
const MAX_CHARACTERS_PER_LINE = 65;

export default function ExpandableText({text, collapsedLineCount}) {
  const {t} = useTranslation('notice');
  // A recycled list row gets another text, which must start collapsed.
  const [expandedText, setExpandedText] = useState(null);
  const isExpanded = expandedText === text;
  const isLong = text.length > collapsedLineCount * MAX_CHARACTERS_PER_LINE;
  const isCollapsed = isLong && !isExpanded;
  return (
    <View>
      <Text
        selectable={!isCollapsed}
        numberOfLines={isCollapsed ? collapsedLineCount : undefined}>
        {text}
      </Text>
      {isLong && (
        <TextLink
          label={t(isExpanded ? 'showLess' : 'showMore')}
          aria-expanded={isExpanded}
          onPress={() => setExpandedText(isExpanded ? null : text)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {alignSelf: 'flex-start', marginVertical: -spacing.sm},
});
