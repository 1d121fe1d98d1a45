import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';
import ActionButton from '../components/ActionButton';
import FieldNote from '../components/FieldNote';
import FormField from '../components/FormField';
import Page from '../components/Page';
import ReservationsControl from '../components/ReservationsControl';
import ScrollArea from '../components/ScrollArea';
import SideBySide from '../components/SideBySide';
import SignaturePad from '../components/SignaturePad';
import SignedFor from '../components/SignedFor';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useTask } from '../hooks/useTask';
import { useTrip } from '../hooks/useTrip';
import { inputsOf, schemaOf } from '../rules/forms';
import { ENDS, SIGNER_FIELDS } from '../rules/handover';
import { factsToSign } from '../rules/signedFacts';
import { saveSignature } from '../store/handoverActions';
import { suggestSigners } from '../store/queries/signers';
import { columnStyle, palette, space } from '../theme';

const PAD_SHARE = 0.25;
const [nameField, reservationsField] = SIGNER_FIELDS;

export default function SignatureScreen({ navigation, route }) {
  const { tripId, end } = route.params;
  const dispatch = useDispatch();
  const trip = useTrip(tripId);
  const facts = factsToSign(trip, end);
  const previousReservations = trip.handover[end].signature?.reservations;
  const form = useForm({
    defaultValues: inputsOf(SIGNER_FIELDS, { reservations: previousReservations }),
    resolver: zodResolver(schemaOf(SIGNER_FIELDS)),
  });
  const pad = useRef(null);
  const [{ drawn, error }, setPad] = useState({ drawn: false });
  const [padHeight] = useState(Math.round(useWindowDimensions().height * PAD_SHARE));
  const typing = useKeyboardShown();
  const allowLeaving = useLeaveGuard(form.formState.isDirty || drawn);
  const { run, busy } = useTask();
  const noteStroke = useCallback(() => setPad({ drawn: true }), []);

  function clear() {
    pad.current.clear();
    setPad({ drawn: false });
  }

  function checkPad() {
    if (pad.current.isSigned()) return true;
    setPad({
      drawn,
      error: drawn ? 'A dot is not a signature. Sign on the pad.' : 'Sign on the pad first.',
    });
    return false;
  }

  async function save(signer) {
    Keyboard.dismiss();
    if (!checkPad()) return;
    await dispatch(
      saveSignature(tripId, end, { ...signer, facts, png: await pad.current.toPng() }),
    );
    allowLeaving();
    navigation.goBack();
  }

  const footer = typing ? (
    <ActionButton title="Go on to sign" onPress={Keyboard.dismiss} />
  ) : (
    <SideBySide>
      <ActionButton title="Clear" look="outlined" tone="plain" onPress={clear} />
      <ActionButton
        title="Save"
        busy={busy}
        onPress={() => run(() => form.handleSubmit(save, checkPad)())}
      />
    </SideBySide>
  );

  return (
    <Page title={`${ENDS[end].signer}'s signature`} scrollsItself footer={footer}>
      <ScrollArea tabIndex={0} persistentScrollbar>
        <SignedFor facts={facts} end={end} />
      </ScrollArea>
      <View style={styles.signing}>
        <FormField form={form} field={reservationsField} Control={ReservationsControl} />
        <FormField
          form={form}
          field={nameField}
          getSuggestions={(pages, query) =>
            suggestSigners(pages, trip[ENDS[end].pointField], query)
          }
        />
        {/* The pad keeps its strokes while it gives its room to the keyboard. */}
        <View style={typing && styles.folded}>
          <SignaturePad
            ref={pad}
            height={padHeight}
            invalid={Boolean(error)}
            onStroke={noteStroke}
          />
        </View>
        <FieldNote error={error} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  signing: {
    ...columnStyle,
    gap: space.sm,
    paddingBottom: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  folded: { height: 0, overflow: 'hidden' },
});
