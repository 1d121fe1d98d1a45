import { Portal } from '@gorhom/portal';
import { useContext, useEffect, useId } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useBackButton } from '../hooks/useBackButton';
import { useFrame } from '../hooks/useFrame';
import CrashGuard from './CrashGuard';
import { OverlayContext } from './OverlayHost';
import Unreachable from './Unreachable';

/** Covers the app, under the lock. It keeps its state out of sight while its screen is covered. */
export default function Overlay({ label, onClose, children }) {
  const id = useId();
  const { focused } = useFrame();
  const { raise, coveredIds } = useContext(OverlayContext);
  const covered = coveredIds.includes(id);
  useBackButton(focused && !covered, onClose);

  useEffect(() => {
    if (!focused) return undefined;
    Keyboard.dismiss();
    return raise(id);
  }, [focused, id, raise]);

  // VoiceOver and TalkBack do not announce a view with the 'dialog' role when it appears.
  useAnnouncement(focused && label);

  return (
    <Portal name={id}>
      <Unreachable
        key={id}
        role="dialog"
        aria-label={label}
        when={covered || !focused}
        invisible={!focused}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <CrashGuard onBack={onClose}>{children}</CrashGuard>
      </Unreachable>
    </Portal>
  );
}
