import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, ChipRow, Shimmer, Text} from '../../components';
import {createStyles} from '../../styles';
import AnswerText from './AnswerText';
import CitationChip from './CitationChip';

function QuestionBubble({message}) {
  const {t} = useTranslation('chat');
  const styles = useStyles();
  const [reference] = message.citations;
  return (
    <View style={styles.question}>
      {reference && (
        <Text
          variant="caption"
          color="textSecondary"
          align="right"
          numberOfLines={1}>
          {t('about', {title: reference.title})}
        </Text>
      )}
      <View style={styles.questionBubble}>
        <Text selectable color="onHeader">
          {message.text}
        </Text>
      </View>
    </View>
  );
}

function AnswerBubble({message}) {
  const styles = useStyles();
  return (
    <Card style={styles.answer}>
      <AnswerText blocks={message.blocks} />
      {message.citations.length > 0 && (
        <ChipRow isWrapped>
          {message.citations.map((citation, index) => (
            <CitationChip key={index} citation={citation} />
          ))}
        </ChipRow>
      )}
    </Card>
  );
}

export function WaitingBubble() {
  const {t} = useTranslation('chat');
  const styles = useStyles();
  return (
    <Card aria-live="polite" style={styles.answer}>
      <Text variant="caption" color="textSecondary">
        {t('waiting')}
      </Text>
      <Shimmer width={200} height={12} />
      <Shimmer width={140} height={12} />
    </Card>
  );
}

export default memo(function MessageBubble({message}) {
  return message.role === 'user' ? (
    <QuestionBubble message={message} />
  ) : (
    <AnswerBubble message={message} />
  );
});

const useStyles = createStyles(({colors, radius, spacing}) => ({
  question: {alignSelf: 'flex-end', maxWidth: '85%', gap: spacing.xs},
  questionBubble: {
    alignSelf: 'flex-end',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primaryFill,
  },
  answer: {
    alignSelf: 'flex-start',
    maxWidth: '92%',
    gap: spacing.sm,
    borderBottomLeftRadius: spacing.xs,
  },
}));
