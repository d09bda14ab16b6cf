import {useEffect} from 'react';
import {create} from 'zustand';

/** `blockedAction` would unmount a form, and waits for the user's answer. */
export const useUnsavedInputStore = create(() => ({
  formCount: 0,
  blockedAction: null,
}));

function addToFormCount(change) {
  useUnsavedInputStore.setState(({formCount}) => ({
    formCount: formCount + change,
  }));
}

/** Declares that the calling component holds input that exists nowhere else. */
export function useUnsavedInput(hasInput) {
  useEffect(() => {
    if (!hasInput) {
      return undefined;
    }
    addToFormCount(1);
    return () => addToFormCount(-1);
  }, [hasInput]);
}

/** Runs `action`, which switches organization. With unsaved input, asks first. */
export function confirmSwitch(action) {
  if (useUnsavedInputStore.getState().formCount > 0) {
    useUnsavedInputStore.setState({blockedAction: action});
  } else {
    action();
  }
}

export function clearBlockedAction() {
  useUnsavedInputStore.setState({blockedAction: null});
}
