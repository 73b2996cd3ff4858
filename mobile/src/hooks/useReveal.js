import { createContext, use, useCallback, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

// Leaves room for the label and the input above an error.
const MARGIN_ABOVE_VIEW = 160;

export const RevealContext = createContext(null);

/** Returns a function that scrolls to a view. Of the calls in one frame, the first one wins. */
export function useRevealer(scrollRef, contentRef) {
  const isPendingRef = useRef(false);
  return useCallback(
    (viewRef, announcement) => {
      if (isPendingRef.current) return;
      isPendingRef.current = true;
      AccessibilityInfo.announceForAccessibility(announcement);
      requestAnimationFrame(() => {
        isPendingRef.current = false;
        viewRef.current?.measureLayout(contentRef.current, (_x, y) =>
          scrollRef.current?.scrollTo({ y: Math.max(0, y - MARGIN_ABOVE_VIEW) }),
        );
      });
    },
    [scrollRef, contentRef],
  );
}

/** Returns a ref whose view is scrolled to, with `announcement`, on mount and on a new `key`. */
export function useRevealedView(announcement, key) {
  const reveal = use(RevealContext);
  const viewRef = useRef(null);
  const announcementRef = useRef(announcement);
  useEffect(() => {
    announcementRef.current = announcement;
  });
  useEffect(() => {
    reveal?.(viewRef, announcementRef.current);
  }, [reveal, key]);
  return viewRef;
}
