import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

interface ScrollRefs {
  scrollRef: RefObject<ScrollView | null>;
  /** For a view that wraps all of the scrolling content. */
  contentRef: RefObject<View | null>;
  targetRef: RefObject<View | null>;
}

/** Each time `targetId` changes, scrolls to the target (or the top) once the screen is in front. */
export function useScrollIntoView(targetId: string | undefined): ScrollRefs {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targetRef = useRef<View>(null);
  const reached = useRef<string>(undefined);
  const focused = useIsFocused();

  useEffect(() => {
    if (!focused || reached.current === targetId) return;
    const frame = requestAnimationFrame(() => {
      reached.current = targetId;
      const scrollTo = (y: number): void => scrollRef.current?.scrollTo({ y, animated: true });
      if (!targetRef.current || !contentRef.current) return scrollTo(0);
      targetRef.current.measureLayout(contentRef.current, (_x, y) => scrollTo(y));
    });
    return () => cancelAnimationFrame(frame);
  }, [focused, targetId]);

  return { scrollRef, contentRef, targetRef };
}
