import {randomUUID} from 'expo-crypto';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Banner,
  Chip,
  ChipRow,
  OfflineBanner,
  QueryView,
} from '../../components';
import {
  useAskQuestion,
  useChatMessages,
  useDiscardQuestion,
  useUnansweredQuestions,
} from '../../hooks/useChat';
import {useDisclosure} from '../../hooks/useDisclosure';
import {createStyles} from '../../styles';
import Composer from './Composer';
import MessageList from './MessageList';
import ReferenceCard from './ReferenceCard';
import ReferenceSheet from './ReferenceSheet';
import UnansweredBanner from './UnansweredBanner';

/** @returns {import('../../api/schema').QuestionRequest} */
function buildQuestion(text, reference) {
  return {
    id: randomUUID(),
    text,
    notice_id: reference?.kind === 'notice' ? reference.id : null,
    catalog_item_ids: reference?.kind === 'catalogItem' ? [reference.id] : [],
    document_ids: reference?.kind === 'document' ? [reference.id] : [],
  };
}

export default function Conversation({initialNoticeId}) {
  const {t} = useTranslation('chat');
  const styles = useStyles();
  const query = useChatMessages();
  const askQuestion = useAskQuestion();
  const discardQuestion = useDiscardQuestion();
  const allUnanswered = useUnansweredQuestions();
  const picker = useDisclosure();
  const [reference, setReference] = useState(
    initialNoticeId
      ? {kind: 'notice', id: initialNoticeId}
      : (allUnanswered[0]?.reference ?? null),
  );
  const [askedTexts, setAskedTexts] = useState([]);
  const isAboutReference = entry => entry.reference?.id === reference?.id;
  const unanswered = allUnanswered.filter(isAboutReference);
  const otherUnanswered = allUnanswered.find(entry => !isAboutReference(entry));
  const isWaiting = unanswered.some(entry => entry.isWaiting);
  const suggestions = t(`suggestions.${reference?.kind ?? 'general'}`, {
    returnObjects: true,
  }).filter(text => !askedTexts.includes(text));

  // The server answered this one, but its response was lost.
  const answeredId = query.items.find(({id}) =>
    allUnanswered.some(({question}) => question.id === id),
  )?.id;
  useEffect(() => {
    if (answeredId) {
      discardQuestion(answeredId);
    }
  }, [answeredId, discardQuestion]);

  function changeReference(nextReference) {
    setReference(nextReference);
    setAskedTexts([]);
  }

  function sendQuestion(text) {
    setAskedTexts([...askedTexts, text]);
    askQuestion.mutate({question: buildQuestion(text, reference), reference});
  }

  return (
    <>
      <OfflineBanner query={query} />
      {reference && (
        <ReferenceCard
          key={reference.id}
          reference={reference}
          onRemove={() => changeReference(null)}
        />
      )}
      <View style={styles.messages}>
        <QueryView query={query}>
          {() => (
            <MessageList
              query={query}
              unansweredQuestions={unanswered.map(({question}) => question)}
              isWaiting={isWaiting}
              hasReference={Boolean(reference)}
            />
          )}
        </QueryView>
      </View>
      <View style={styles.footer}>
        {unanswered.length === 0 &&
          otherUnanswered &&
          !otherUnanswered.isWaiting && (
            <Banner
              tone="neutral"
              message={t('unanswered.otherSubject')}
              actionLabel={t('unanswered.view')}
              onAction={() => changeReference(otherUnanswered.reference)}
            />
          )}
        {unanswered.length > 0 && !isWaiting && (
          <UnansweredBanner
            entry={unanswered[0]}
            onRetry={() =>
              askQuestion.mutate({question: unanswered[0].question, reference})
            }
            onDiscard={() => discardQuestion(unanswered[0].question.id)}
          />
        )}
        {unanswered.length === 0 && (
          <ChipRow>
            {suggestions.map(text => (
              <Chip
                key={text}
                label={text}
                onPress={() => sendQuestion(text)}
              />
            ))}
          </ChipRow>
        )}
      </View>
      <Composer
        isWaiting={isWaiting}
        onSend={sendQuestion}
        onAttach={picker.open}
      />
      {picker.isOpen && (
        <ReferenceSheet onSelect={changeReference} onClose={picker.close} />
      )}
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({
  messages: {flex: 1, overflow: 'hidden'},
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
}));
