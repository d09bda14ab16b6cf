import {useRef} from 'react';

/**
 * Opening another organization's entry remounts the list. `getPosition` gives
 * the value that the new list takes as `initialPosition`.
 */
export function useListPosition(initialPosition) {
  const ref = useRef(null);

  // A row and an offset in it, because a new list only estimates the heights above.
  function getPosition() {
    const list = ref.current;
    const index = list.getFirstVisibleIndex();
    const rowOffset = list.getFirstItemOffset() + list.getLayout(index).y;
    return {index, viewOffset: list.getAbsoluteLastScrollOffset() - rowOffset};
  }

  function restorePosition() {
    if (initialPosition) {
      ref.current.scrollToIndex({...initialPosition, animated: false});
    }
  }

  return {getPosition, listProps: {ref, onLoad: restorePosition}};
}
