import {isCancel} from 'axios';
import {create} from 'zustand';
import {getErrorMessage} from '../utils/errors';
import {isSameScope, useSessionStore} from './sessionStore';

export const useToastStore = create(() => ({toast: null, lastId: 0}));

/** @param {{message: string, actionLabel?: string, onAction?: Function, targetRouteName?: string}} toast */
export function showToast(toast) {
  const id = useToastStore.getState().lastId + 1;
  useToastStore.setState({toast: {...toast, id}, lastId: id});
}

export function showErrorToast(error, namespace) {
  if (!isCancel(error)) {
    showToast({message: getErrorMessage(error, namespace)});
  }
}

/** Does nothing if a newer toast has replaced the one with `toastId`. */
export function hideToast(toastId) {
  if (useToastStore.getState().lastId === toastId) {
    useToastStore.setState({toast: null});
  }
}

/** Hides the current toast if its action opens the route named `routeName`. */
export function hideToastForRoute(routeName) {
  if (useToastStore.getState().toast?.targetRouteName === routeName) {
    useToastStore.setState({toast: null});
  }
}

// A toast's text and undo action belong to the organization that raised it.
useSessionStore.subscribe((state, previousState) => {
  if (!isSameScope(state, previousState)) {
    useToastStore.setState({toast: null});
  }
});
