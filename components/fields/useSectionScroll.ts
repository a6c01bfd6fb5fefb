import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollViewInstance } from 'react-native';
import { spacing } from '../../theme/tokens';

interface SectionScroll {
  scrollViewProps: {
    ref: RefObject<ScrollViewInstance | null>;
    onLayout: (event: LayoutChangeEvent) => void;
  };
  /** The onLayout of the section, which must be a direct child of the scroll view. */
  measureSection: (event: LayoutChangeEvent) => void;
  scrollToStart: () => void;
  scrollToEnd: () => void;
}

/** Scrolls to one section of a form. With isPinned, it stays in view when the keyboard or its height changes. */
export function useSectionScroll({
  isPinned,
}: {
  isPinned: boolean;
}): SectionScroll {
  const ref = useRef<ScrollViewInstance>(null);
  const viewportHeight = useRef(Infinity);
  const section = useRef({ y: 0, height: 0 });

  function getEndOffset(): number {
    const { y, height } = section.current;
    return y + height + spacing.lg - viewportHeight.current;
  }

  function scrollTo(offset: number): void {
    ref.current?.scrollTo({ y: Math.max(0, offset) });
  }

  function scrollIfPinned(): void {
    if (isPinned) {
      // A section that is taller than the viewport shows its start.
      scrollTo(Math.min(section.current.y, getEndOffset()));
    }
  }

  return {
    scrollViewProps: {
      ref,
      onLayout({ nativeEvent }) {
        viewportHeight.current = nativeEvent.layout.height;
        scrollIfPinned();
      },
    },
    measureSection({ nativeEvent }) {
      section.current = nativeEvent.layout;
      scrollIfPinned();
    },
    scrollToStart: () => scrollTo(section.current.y),
    scrollToEnd: () => scrollTo(getEndOffset()),
  };
}
