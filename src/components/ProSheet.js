import { useEffect, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useServices } from '../hooks/useServices';
import { messageOf } from '../hooks/useTask';
import { askBilling } from '../store/entitlementActions';
import { selectEntitlement, selectIsPro, selectSession } from '../store/selectors';
import { palette, space } from '../theme';
import ActionButton from './ActionButton';
import Callout from './Callout';
import Glyph from './Glyph';
import Sheet from './Sheet';
import SideBySide from './SideBySide';
import Words from './Words';

const BENEFITS = [
  ['infinite-outline', 'Unlimited trips and plates'],
  ['pencil', 'Signatures at loading and delivery'],
  ['document-text-outline', 'Branded trip PDFs and reports'],
  ['images-outline', 'The full photo and document archive'],
  ['stats-chart-outline', 'Charts and detailed statistics'],
  ['cloud-upload-outline', 'Cloud backup'],
  ['finger-print-outline', 'Biometric lock'],
];

export default function ProSheet({ reason, onAnswer }) {
  const dispatch = useDispatch();
  const { billing } = useServices();
  const { trialUsed } = useSelector(selectEntitlement);
  const { offer } = useSelector(selectSession);
  const isPro = useSelector(selectIsPro);
  const [asking, setAsking] = useState(null);
  const [problem, setProblem] = useState(null);
  useAnnouncement(problem);

  useEffect(() => {
    if (isPro && !asking) onAnswer(true);
  }, [isPro, asking, onAnswer]);

  const showProblem = (error) => setProblem(messageOf(error));

  async function ask(call) {
    if (asking) return;
    setAsking(call);
    setProblem(null);
    await dispatch(askBilling(call)).catch(showProblem);
    setAsking(null);
  }

  const button = (title, call, look) => (
    <ActionButton title={title} look={look} busy={asking === call} onPress={() => ask(call)} />
  );
  const link = (title, url) =>
    url && (
      <ActionButton
        role="link"
        title={title}
        look="quiet"
        tone="plain"
        onPress={() => Linking.openURL(url).catch(showProblem)}
      />
    );

  const footer = billing ? (
    <>
      {problem && <Callout tone="danger" message={problem} />}
      {!trialUsed && button('Start 14-day free trial', 'startTrial', 'filled')}
      {button('Subscribe', 'subscribe', trialUsed ? 'filled' : 'outlined')}
    </>
  ) : (
    <Callout message="Purchases aren't available in this version of Haulnote." />
  );

  return (
    <Sheet title="Haulnote Pro" footer={footer} onClose={() => onAnswer(false)}>
      {reason && <Callout tone="good" icon="star-outline" title={reason} />}
      {BENEFITS.map(([icon, text]) => (
        <View key={icon} style={styles.benefit}>
          <Glyph name={icon} color={palette.green} />
          <Words style={styles.text}>{text}</Words>
        </View>
      ))}
      {offer?.price && (
        <View>
          <Words look="figure">{[offer.price, offer.period].filter(Boolean).join(' / ')}</Words>
          <Words look="note">Renews until you cancel it in the store.</Words>
        </View>
      )}
      <View>
        {billing && button('Restore purchases', 'restore', 'quiet')}
        <SideBySide>
          {link('Terms of use', offer?.termsUrl)}
          {link('Privacy policy', offer?.privacyUrl)}
        </SideBySide>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
