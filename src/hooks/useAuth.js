import {useMutation} from '@tanstack/react-query';
import {
  consumeMagicLink,
  requestMagicLink,
  requestPasswordReset,
  resetPassword,
  signIn,
  signUp,
} from '../api/authApi';
import {openRoute} from '../navigation/openRoute';
import {queueSignOut, sendPendingSignOuts} from '../offline/pendingSignOuts';
import {discardUnsentWork} from '../offline/unsentWork';
import {useServices} from '../services/ServicesContext';
import {clearSession, setTokens, useSessionStore} from '../stores/sessionStore';

const EMAIL_LINK_REQUESTS = {
  magicLink: requestMagicLink,
  passwordReset: requestPasswordReset,
};

async function revokeSession(secureStorage, {tokens}) {
  await queueSignOut(secureStorage, tokens.refresh_token);
  sendPendingSignOuts(secureStorage);
}

/** Starts a session with the tokens from `mutationFn`, then opens `nextRoute`. */
function useSessionStart(mutationFn, nextRoute) {
  const {secureStorage} = useServices();
  return useMutation({
    mutationFn,
    onSuccess: async tokens => {
      const previousSession = useSessionStore.getState();
      setTokens(tokens);
      if (nextRoute) {
        openRoute(nextRoute);
      }
      const {userId} = useSessionStore.getState();
      if (previousSession.userId && previousSession.userId !== userId) {
        await revokeSession(secureStorage, previousSession);
      }
    },
  });
}

export function useSignIn(nextRoute) {
  return useSessionStart(signIn, nextRoute);
}

export function useSignUp(nextRoute) {
  return useSessionStart(signUp, nextRoute);
}

export function useConsumeMagicLink() {
  return useSessionStart(consumeMagicLink);
}

export function useResetPassword() {
  return useSessionStart(resetPassword);
}

/** @param {'magicLink' | 'passwordReset'} purpose */
export function useRequestEmailLink(purpose) {
  return useMutation({mutationFn: EMAIL_LINK_REQUESTS[purpose]});
}

/** Unsent work that is not discarded waits for the user's next sign-in. */
export function useSignOut() {
  const {files, secureStorage} = useServices();
  return useMutation({
    mutationFn: async ({discardsUnsentWork} = {}) => {
      if (discardsUnsentWork) {
        await discardUnsentWork(files);
      }
      await revokeSession(secureStorage, useSessionStore.getState());
    },
    onSettled: () => clearSession(),
  });
}
