import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  askQuestion,
  clearConversation,
  fetchChatConsent,
  fetchChatMessages,
  saveChatConsent,
} from '../api/chatApi';
import {usePagedQuery} from './usePagedQuery';

const MESSAGES_KEY = ['chat', 'messages'];
const CONSENT_KEY = ['chat', 'consent'];
const QUESTION_KEY = ['chat', 'question'];

/** The conversation, newest message first. */
export function useChatMessages() {
  return usePagedQuery({
    queryKey: MESSAGES_KEY,
    fetchPage: ({cursor, signal}) => fetchChatMessages(cursor, signal),
  });
}

export function useAskQuestion() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: QUESTION_KEY,
    mutationFn: askQuestion,
    // An unanswered question stays available after the user leaves the screen.
    gcTime: Infinity,
    onSuccess: () => queryClient.invalidateQueries({queryKey: MESSAGES_KEY}),
    // Consent may have been withdrawn on another device.
    onError: () => {
      queryClient.invalidateQueries({queryKey: CONSENT_KEY});
    },
  });
}

/** The last question while it has no answer: `{question, error}`, or null. */
export function useUnansweredQuestion() {
  const state = useMutationState({filters: {mutationKey: QUESTION_KEY}}).at(-1);
  return state && state.status !== 'success'
    ? {question: state.variables, error: state.error}
    : null;
}

export function useClearConversation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: clearConversation,
    onSuccess: () => {
      const mutationCache = queryClient.getMutationCache();
      mutationCache
        .findAll({mutationKey: QUESTION_KEY})
        .forEach(mutation => mutationCache.remove(mutation));
      return queryClient.resetQueries({queryKey: MESSAGES_KEY});
    },
  });
}

export function useChatConsent() {
  return useQuery({
    queryKey: CONSENT_KEY,
    queryFn: ({signal}) => fetchChatConsent(signal),
  });
}

export function useSaveChatConsent() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: saveChatConsent,
    onSuccess: consent => queryClient.setQueryData(CONSENT_KEY, consent),
  });
}
