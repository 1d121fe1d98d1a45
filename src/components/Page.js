import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFrame } from '../hooks/useFrame';
import { columnStyle, palette, space } from '../theme';
import ScrollArea from './ScrollArea';
import TitleBar from './TitleBar';

/** A title, a body that scrolls unless it `scrollsItself`, and a footer above the keyboard. */
export default function Page({ footer, scrollsItself = false, children, ...titleBar }) {
  const { onBack, overTabs } = useFrame();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, !overTabs && { paddingBottom: insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        <TitleBar onBack={onBack} {...titleBar} />
        <View style={styles.fill}>
          {scrollsItself ? children : <ScrollArea tabIndex={0}>{children}</ScrollArea>}
        </View>
        {footer && (
          <View style={styles.rule}>
            <View style={styles.footer}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  rule: { borderTopWidth: 1, borderTopColor: palette.line },
  footer: { ...columnStyle, gap: space.sm, paddingVertical: space.md },
});
