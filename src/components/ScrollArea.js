import { createContext, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { columnStyle, space } from '../theme';

/** `reveal(view)` scrolls a view into sight and keeps it there. `reveal(null)` lets go. */
export const RevealContext = createContext(null);

/** A scrolling column that keeps the focused field in sight when the keyboard takes room from it. */
export default function ScrollArea({ children, ...props }) {
  const scroller = useRef(null);
  const content = useRef(null);
  const sight = useRef({ top: 0, height: 0, kept: null });

  const reveal = useCallback((view) => {
    sight.current.kept = view;
    view?.measureLayout(content.current, (_x, y, _width, height) => {
      const { top, height: room } = sight.current;
      const wanted = Math.min(y - space.sm, Math.max(top, y + height + space.sm - room));
      if (room && wanted !== top)
        scroller.current?.scrollTo({ y: Math.max(0, wanted), animated: false });
    });
  }, []);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        sight.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        sight.current.height = nativeEvent.layout.height;
        reveal(sight.current.kept);
      }}
      {...props}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...columnStyle, gap: space.md, paddingTop: space.xs, paddingBottom: space.lg },
});
