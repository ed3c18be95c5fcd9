import { createContext, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { type HostInstance, Keyboard, ScrollView, TextInput, View } from 'react-native';

import { layout } from '@/constants/layout';

// Leaves room above an error for its field, and above a field for its label.
const ERROR_MARGIN = 160;
const INPUT_MARGIN = 40;

/** The error messages that are mounted in the form. */
export const ErrorViewsContext = createContext<Set<HostInstance> | null>(null);

function measureInContent(
  view: HostInstance,
  content: HostInstance,
): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) =>
    view.measureLayout(content, (_left, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

interface Props {
  /** A value such as the submit count. Each time it changes, the form scrolls to its first error. */
  errorKey?: string | number | null;
  /** Full-width content above the form. */
  header?: ReactNode;
  children: ReactNode;
}

/** Scrolling content that keeps the focused field above the keyboard and the first error in view. */
export function FormScrollView({ errorKey, header, children }: Props) {
  const [errorViews] = useState(() => new Set<HostInstance>());
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  useEffect(() => {
    const content = contentRef.current;
    if (!content || errorViews.size === 0) return;
    void Promise.all([...errorViews].map((view) => measureInContent(view, content))).then((frames) => {
      const firstTop = Math.min(...frames.map((frame) => frame.top));
      scrollViewRef.current?.scrollTo({ y: Math.max(0, firstTop - ERROR_MARGIN) });
    });
  }, [errorKey, errorViews]);

  /** Screen shrinks this view when the keyboard opens, which can leave the focused field below its edge. */
  const revealFocusedInput = useCallback(async () => {
    const input = Keyboard.isVisible() ? TextInput.State.currentlyFocusedInput() : null;
    if (!input || !contentRef.current) return;
    const { top, bottom } = await measureInContent(input, contentRef.current);
    const y = Math.min(top - INPUT_MARGIN, bottom + INPUT_MARGIN - viewportRef.current.height);
    if (y > viewportRef.current.top) scrollViewRef.current?.scrollTo({ y });
  }, []);

  // iOS resizes the view before the keyboard is visible, and Android after, so both events are handled.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.grow}
      scrollEventThrottle={50}
      onContentSizeChange={revealFocusedInput}
      onLayout={(event) => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        void revealFocusedInput();
      }}
      onScroll={(event) => {
        viewportRef.current.top = event.nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} collapsable={false} style={layout.grow}>
        {header}
        <View style={layout.content}>
          <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
        </View>
      </View>
    </ScrollView>
  );
}
