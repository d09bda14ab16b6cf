import {
  skipToken,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useCallback} from 'react';
import {
  askQuestion,
  clearConversation,
  fetchChatConsent,
  fetchChatMessages,
  saveChatConsent,
} from '../api/chatApi';
import {
  ASK_QUESTION_KEY,
  CHAT_CONSENT_KEY,
  CHAT_MESSAGES_KEY,
  UNANSWERED_QUESTIONS_KEY,
} from '../api/queryKeys';
import {usePagedQuery} from './usePagedQuery';
import {useSubmit} from './useSubmit';

/** The conversation, newest message first. */
export function useChatMessages() {
  return usePagedQuery({
    queryKey: CHAT_MESSAGES_KEY,
    fetchPage: ({cursor, signal}) => fetchChatMessages(cursor, signal),
  });
}

/**
 * @typedef {object} QuestionEntry
 * @property {import('../api/schema').QuestionRequest} question
 * @property {{kind: string, id: string, title?: string} | null} reference
 */

/** Returns a function that removes the unanswered question with `questionId`. */
export function useDiscardQuestion() {
  const queryClient = useQueryClient();
  return useCallback(
    questionId =>
      queryClient.setQueryData(UNANSWERED_QUESTIONS_KEY, (entries = []) =>
        entries.filter(({question}) => question.id !== questionId),
      ),
    [queryClient],
  );
}

function isSameQuestion(first, second) {
  return (
    first.question.text === second.question.text &&
    first.reference?.id === second.reference?.id
  );
}

/** Takes a `QuestionEntry`, which is kept on the phone until it has an answer. */
export function useAskQuestion() {
  const queryClient = useQueryClient();
  const discardQuestion = useDiscardQuestion();
  return useSubmit({
    mutationKey: ASK_QUESTION_KEY,
    mutationFn: ({question}) => askQuestion(question),
    // The failure stays available after the user leaves the screen.
    gcTime: Infinity,
    onMutate({question, reference}) {
      const entry = {question, reference};
      queryClient.setQueryData(UNANSWERED_QUESTIONS_KEY, (entries = []) => [
        entry,
        ...entries.filter(other => !isSameQuestion(entry, other)),
      ]);
    },
    async onSuccess(_exchange, {question}) {
      await queryClient.invalidateQueries({queryKey: CHAT_MESSAGES_KEY});
      discardQuestion(question.id);
    },
    // Consent may have been withdrawn on another device.
    onError: () => {
      queryClient.invalidateQueries({queryKey: CHAT_CONSENT_KEY});
    },
  });
}

/** The unanswered entries, newest first, with `isWaiting` and the last `error`. */
export function useUnansweredQuestions() {
  const {data: entries = []} = useQuery({
    queryKey: UNANSWERED_QUESTIONS_KEY,
    queryFn: skipToken,
    meta: {persist: true},
  });
  const attempts = useMutationState({filters: {mutationKey: ASK_QUESTION_KEY}});
  return entries.map(entry => {
    const attempt = attempts.findLast(
      ({variables}) => variables?.question.id === entry.question.id,
    );
    const isWaiting = attempt?.status === 'pending';
    return {...entry, isWaiting, error: attempt?.error};
  });
}

export function useClearConversation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: clearConversation,
    onSuccess: () => {
      queryClient.setQueryData(UNANSWERED_QUESTIONS_KEY, []);
      return queryClient.resetQueries({queryKey: CHAT_MESSAGES_KEY});
    },
  });
}

export function useChatConsent() {
  return useQuery({
    queryKey: CHAT_CONSENT_KEY,
    queryFn: ({signal}) => fetchChatConsent(signal),
  });
}

export function useSaveChatConsent() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: saveChatConsent,
    onSuccess: consent => queryClient.setQueryData(CHAT_CONSENT_KEY, consent),
  });
}
