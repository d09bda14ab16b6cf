import {useEffect, useRef} from 'react';
import {Keyboard, TextInput} from 'react-native';

// On Android, the layout starts to change only after `keyboardDidShow`.
const LAYOUT_DELAY_MS = 300;
// Space for the field's hint or error.
const BOTTOM_MARGIN = 32;

function scrollToFocusedInput(scrollView, footerHeight) {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView?.contains(input)) {
    return;
  }
  const viewport = scrollView.getBoundingClientRect();
  const content = scrollView.getInnerViewRef().getBoundingClientRect();
  const field = input.getBoundingClientRect();
  const coveredHeight =
    field.bottom + BOTTOM_MARGIN - (viewport.bottom - footerHeight);
  // A field that is taller than the viewport keeps its first line visible.
  const distance = Math.min(coveredHeight, field.top - viewport.top);
  if (distance > 0) {
    scrollView.scrollTo({y: viewport.top - content.top + distance});
  }
}

/**
 * Returns a ref for a scroll view that shrinks when the keyboard opens, and then
 * scrolls its focused field into view.
 *
 * @param {number} footerHeight Of a footer that overlaps the scroll view.
 */
export function useScrollToFocusedInput(footerHeight = 0) {
  const scrollRef = useRef(null);

  useEffect(() => {
    let timer;
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      clearTimeout(timer);
      timer = setTimeout(
        () => scrollToFocusedInput(scrollRef.current, footerHeight),
        LAYOUT_DELAY_MS,
      );
    });
    return () => {
      clearTimeout(timer);
      listener.remove();
    };
  }, [footerHeight]);

  return scrollRef;
}
