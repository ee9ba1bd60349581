import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useMotion } from '../../services/motion';
import { SPACE } from '../../theme/tokens';

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  form: { flexGrow: 1, gap: SPACE.md, padding: SPACE.lg },
});

/** Scrolls a part of the form into view. Of one that is too tall it shows the end, where a field has its message. */
export const ScrollToContext = createContext<((part: View) => void) | undefined>(undefined);

export function FormScroll({ children }: { children: ReactNode }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const form = useRef<View>(null);
  const visible = useRef({ top: 0, height: 0 });
  const animated = !useMotion().isReduced;

  const scrollTo = useCallback(
    (part: View): void => {
      if (!form.current) return;
      part.measureLayout(form.current, (_left, top, _width, height) => {
        const showingItsStart = Math.min(visible.current.top, top - SPACE.lg);
        const showingItsEnd = top + height + SPACE.lg - visible.current.height;
        scroller.current?.scrollTo({ y: Math.max(0, showingItsStart, showingItsEnd), animated });
      });
    },
    [animated],
  );

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        visible.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        visible.current.height = nativeEvent.layout.height;
      }}
    >
      <View ref={form} collapsable={false} style={styles.form}>
        <ScrollToContext value={scrollTo}>{children}</ScrollToContext>
      </View>
    </ScrollView>
  );
}
