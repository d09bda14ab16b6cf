import {create} from 'zustand';
import i18n from '../locales';
import {isSameScope, useSessionStore} from './sessionStore';
import {showToast} from './toastStore';

const MAX_NOTICE_COUNT = 30;
const IDLE_STATE = {isSelecting: false, notices: [], message: ''};

/** The tenders chosen for a PDF, which the Feed, Search and the board share. */
export const useShortlistStore = create(() => IDLE_STATE);

export function startShortlist() {
  useShortlistStore.setState({isSelecting: true});
}

export function clearShortlist() {
  useShortlistStore.setState(IDLE_STATE);
}

/** Clears the shortlist, and offers to undo that if it had a tender. */
export function discardShortlist() {
  const previousState = useShortlistStore.getState();
  clearShortlist();
  if (previousState.notices.length > 0) {
    showToast({
      message: i18n.t('shortlist:discarded'),
      actionLabel: i18n.t('actions.undo'),
      onAction: () => useShortlistStore.setState(previousState),
    });
  }
}

export function toggleShortlistNotice(notice) {
  const {notices} = useShortlistStore.getState();
  const otherNotices = notices.filter(({id}) => id !== notice.id);
  if (otherNotices.length < notices.length) {
    useShortlistStore.setState({notices: otherNotices});
  } else if (notices.length < MAX_NOTICE_COUNT) {
    useShortlistStore.setState({notices: [...notices, notice]});
  } else {
    showToast({message: i18n.t('shortlist:limit', {count: MAX_NOTICE_COUNT})});
  }
}

export function setShortlistMessage(message) {
  useShortlistStore.setState({message});
}

// One client's choices and message must not reach another client's PDF.
useSessionStore.subscribe((state, previousState) => {
  if (!isSameScope(state, previousState)) {
    clearShortlist();
  }
});
