import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {
  consumeMagicLink,
  fetchLinkPreview,
  requestMagicLink,
  requestPasswordReset,
  resetPassword,
  signIn,
  signUp,
} from '../api/authApi';
import {ACCOUNT_KEY, LINK_PREVIEW_KEY} from '../api/queryKeys';
import {openRoute} from '../navigation/openRoute';
import {logStorageError} from '../offline/database';
import {consumeNextRoute, saveNextRoute} from '../offline/nextRoute';
import {queueSignOut, sendPendingSignOuts} from '../offline/pendingSignOuts';
import {discardUnsentWork} from '../offline/unsentWork';
import {useServices} from '../services/ServicesContext';
import {clearSession, setTokens, useSessionStore} from '../stores/sessionStore';
import {useCurrentUser} from './useSession';
import {useSubmit} from './useSubmit';

const EMAIL_LINK_REQUESTS = {
  magicLink: requestMagicLink,
  passwordReset: requestPasswordReset,
};

async function revokeSession(secureStorage, {tokens}) {
  await queueSignOut(secureStorage, tokens.refresh_token);
  sendPendingSignOuts(secureStorage);
}

/**
 * Starts a session with the tokens from `mutationFn`. It then opens `nextRoute`
 * or, with `isEmailLink`, the route that was saved when the link was requested.
 */
function useSessionStart(mutationFn, {nextRoute, isEmailLink}) {
  const queryClient = useQueryClient();
  const {secureStorage} = useServices();
  return useSubmit({
    mutationFn,
    onSuccess: async tokens => {
      const savedRoute =
        await consumeNextRoute(secureStorage).catch(logStorageError);
      const route = isEmailLink ? savedRoute : nextRoute;
      const previousSession = useSessionStore.getState();
      setTokens(tokens);
      if (route) {
        openRoute(route);
      }
      const {userId} = useSessionStore.getState();
      if (previousSession.userId === userId) {
        // The link has verified the address.
        queryClient.invalidateQueries({queryKey: ACCOUNT_KEY});
      } else if (previousSession.userId) {
        await revokeSession(secureStorage, previousSession);
      }
    },
  });
}

export function useSignIn(nextRoute) {
  return useSessionStart(signIn, {nextRoute});
}

export function useSignUp(nextRoute) {
  return useSessionStart(signUp, {nextRoute});
}

/** Checks an e-mailed link and names its account, without consuming it. */
export function useLinkPreview(token) {
  const isSignedIn = Boolean(useCurrentUser());
  return useQuery({
    queryKey: [...LINK_PREVIEW_KEY, token],
    queryFn: ({signal}) => fetchLinkPreview({token, isSignedIn}, signal),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useConsumeMagicLink() {
  return useSessionStart(consumeMagicLink, {isEmailLink: true});
}

export function useResetPassword() {
  return useSessionStart(resetPassword, {isEmailLink: true});
}

/** @param {'magicLink' | 'passwordReset'} purpose */
export function useRequestEmailLink(purpose, nextRoute) {
  const {secureStorage} = useServices();
  return useSubmit({
    mutationFn: EMAIL_LINK_REQUESTS[purpose],
    onSuccess: () =>
      saveNextRoute(secureStorage, nextRoute).catch(logStorageError),
  });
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
