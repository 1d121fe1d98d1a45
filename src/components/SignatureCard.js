import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useTask } from '../hooks/useTask';
import { ENDS } from '../rules/handover';
import { showMoment } from '../rules/moments';
import { shareTripFile } from '../store/shareActions';
import { palette, radius, space } from '../theme';
import FactList from './FactList';
import GlyphButton from './GlyphButton';
import StoredImage from './StoredImage';
import Words from './Words';

export default function SignatureCard({ trip, end }) {
  const dispatch = useDispatch();
  const { run } = useTask();
  const { imagePath, signerName, signedAt, reservations } = trip.handover[end].signature;
  const signer = ENDS[end].signer.toLowerCase();
  const file = { path: imagePath, mime: 'image/png', what: `${signer} signature` };
  return (
    <View style={styles.card}>
      <StoredImage path={imagePath} label={`Signature of ${signerName}`} style={styles.picture} />
      <View style={styles.line}>
        <View style={styles.text}>
          <Words look="strong">{signerName}</Words>
          <Words look="note">
            {ENDS[end].signer} · {showMoment(signedAt)}
          </Words>
        </View>
        <GlyphButton
          icon="share-outline"
          label={`Share the ${signer}'s signature`}
          onPress={() => run(() => dispatch(shareTripFile(trip, file)))}
        />
      </View>
      {reservations && <FactList facts={[{ label: 'Reservations', value: reservations }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: radius.control,
  },
  picture: { height: 110 },
  line: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 2 },
});
