import { Image } from 'expo-image';
import { useCallback, useEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import ActionButton from '../components/ActionButton';
import Words from '../components/Words';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useBackButton } from '../hooks/useBackButton';
import { unlock } from '../store/lockActions';
import { columnStyle, palette, space } from '../theme';

const VERIFICATION_FAILED_MESSAGE =
  'Not verified. Try again with your face, fingerprint or passcode.';

/** Also covers an app that is in the background and not yet `locked`, so that nothing flashes. */
export default function LockScreen({ locked }) {
  const dispatch = useDispatch();
  const [refused, setRefused] = useState(false);
  const asking = useRef(false);
  useBackButton(locked, BackHandler.exitApp);
  useAnnouncement(refused && VERIFICATION_FAILED_MESSAGE);

  const verify = useCallback(() => {
    if (asking.current) return;
    asking.current = true;
    dispatch(unlock()).then((opened) => {
      asking.current = false;
      setRefused(!opened);
    });
  }, [dispatch]);

  useEffect(() => {
    if (!locked) return;
    Keyboard.dismiss();
    verify();
  }, [locked, verify]);

  return (
    <SafeAreaView style={styles.cover}>
      <View role="main" style={styles.column}>
        <View style={styles.middle}>
          <Image
            source={require('../../assets/mark.png')}
            accessibilityLabel="Haulnote"
            style={styles.mark}
          />
          <Words look="title" level={1}>
            {locked ? 'Haulnote is locked' : 'Haulnote'}
          </Words>
          {refused && (
            <Words role="alert" tone="plain" style={styles.centred}>
              {VERIFICATION_FAILED_MESSAGE}
            </Words>
          )}
        </View>
        {locked && <ActionButton title="Unlock" icon="finger-print-outline" onPress={verify} />}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, backgroundColor: palette.page },
  column: { ...columnStyle, flex: 1, paddingBottom: space.md },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg },
  mark: { width: 96, height: 96 },
  centred: { textAlign: 'center' },
});
