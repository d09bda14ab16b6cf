import {useState} from 'react';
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
  useUnansweredQuestion,
} from '../../hooks/useChat';
import {useDisclosure} from '../../hooks/useDisclosure';
import {createStyles} from '../../styles';
import {getErrorMessage} from '../../utils/errors';
import {createUuid} from '../../utils/ids';
import Composer from './Composer';
import MessageList from './MessageList';
import ReferenceCard from './ReferenceCard';
import ReferenceSheet from './ReferenceSheet';

/** @returns {import('../../api/schema').QuestionRequest} */
function buildQuestion(text, reference) {
  return {
    id: createUuid(),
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
  const unanswered = useUnansweredQuestion();
  const picker = useDisclosure();
  const [reference, setReference] = useState(
    initialNoticeId ? {kind: 'notice', id: initialNoticeId} : null,
  );
  const [askedTexts, setAskedTexts] = useState([]);
  const isWaiting = Boolean(unanswered) && !unanswered.error;
  const suggestions = t(`suggestions.${reference?.kind ?? 'general'}`, {
    returnObjects: true,
  }).filter(text => !askedTexts.includes(text));

  function changeReference(nextReference) {
    setReference(nextReference);
    setAskedTexts([]);
  }

  function sendQuestion(text) {
    setAskedTexts([...askedTexts, text]);
    askQuestion.mutate(buildQuestion(text, reference));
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
              unansweredQuestion={unanswered?.question}
              isWaiting={isWaiting}
              hasReference={Boolean(reference)}
            />
          )}
        </QueryView>
      </View>
      <View style={styles.footer}>
        {unanswered?.error && (
          <Banner
            tone="warning"
            message={getErrorMessage(unanswered.error, 'chat')}
            actionLabel={t('common:actions.retry')}
            onAction={() => askQuestion.mutate(unanswered.question)}
          />
        )}
        {!unanswered && (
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
  footer: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
}));
