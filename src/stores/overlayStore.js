import {create} from 'zustand';

/** Counts the open sheets, dialogs and other modal overlays. */
export const useOverlayStore = create(() => ({openCount: 0}));

/** @returns {() => void} Unregisters the overlay. */
export function registerOverlay() {
  useOverlayStore.setState(({openCount}) => ({openCount: openCount + 1}));
  return () =>
    useOverlayStore.setState(({openCount}) => ({openCount: openCount - 1}));
}
