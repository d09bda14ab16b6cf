import {apiClient} from './client';

// Longer than the server's own timeout for the model.
const ANSWER_TIMEOUT_MS = 90000;

/** @returns {Promise<import('./schema').PageChatMessageResponse>} */
export async function fetchChatMessages(cursor, signal) {
  const {data} = await apiClient.get('/chat/messages', {
    params: {cursor},
    signal,
  });
  return data;
}

/**
 * @param {import('./schema').QuestionRequest} question
 * @returns {Promise<import('./schema').ChatExchange>}
 */
export async function askQuestion(question) {
  const {data} = await apiClient.post('/chat/messages', question, {
    timeout: ANSWER_TIMEOUT_MS,
  });
  return data;
}

export async function clearConversation() {
  await apiClient.delete('/chat/messages');
}

/** @returns {Promise<import('./schema').ChatConsentResponse>} */
export async function fetchChatConsent(signal) {
  const {data} = await apiClient.get('/chat/consent', {signal});
  return data;
}

/** @returns {Promise<import('./schema').ChatConsentResponse>} */
export async function saveChatConsent(isGranted) {
  const {data} = await apiClient.put('/chat/consent', {is_granted: isGranted});
  return data;
}
