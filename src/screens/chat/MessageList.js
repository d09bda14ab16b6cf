import {useEffect, useRef} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {spacing} from '../../styles';
import EmptyConversation from './EmptyConversation';
import MessageBubble, {WaitingBubble} from './MessageBubble';

function renderMessage({item}) {
  return <MessageBubble message={item} />;
}

export default function MessageList({
  query,
  unansweredQuestions,
  isWaiting,
  hasReference,
}) {
  const listRef = useRef(null);
  const unstoredMessages = unansweredQuestions
    .filter(question => !query.items.some(({id}) => id === question.id))
    .map(question => ({...question, role: 'user', citations: []}));
  const messages = [...unstoredMessages, ...query.items];
  const lastQuestionId = unansweredQuestions[0]?.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0});
  }, [lastQuestionId]);

  if (messages.length === 0) {
    return <EmptyConversation hasReference={hasReference} />;
  }
  // FlatList, because FlashList cannot be inverted to start at the newest message.
  return (
    <FlatList
      inverted
      ref={listRef}
      data={messages}
      renderItem={renderMessage}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={isWaiting ? <WaitingBubble /> : null}
      onEndReached={() =>
        query.hasNextPage && !query.isFetching && query.fetchNextPage()
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
