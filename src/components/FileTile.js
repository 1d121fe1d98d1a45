import { StyleSheet } from 'react-native';
import { isPhoto } from '../rules/attachments';
import { showMoment } from '../rules/moments';
import { showMoney } from '../rules/money';
import { space } from '../theme';
import Tappable from './Tappable';
import Thumbnail from './Thumbnail';
import Words from './Words';

export const TILES_ACROSS = 2;

function captionOf(file) {
  if (file.kind === 'receipt') return file.amount ? showMoney(file) : 'No amount yet';
  return (!isPhoto(file) && file.name) || showMoment(file.createdAt);
}

export default function FileTile({ file, number, onPress }) {
  const isReceipt = file.kind === 'receipt';
  return (
    <Tappable
      label={`${isPhoto(file) ? 'Photo' : 'Document'} ${number}, ${captionOf(file)}`}
      style={styles.tile}
      onPress={onPress}
    >
      <Thumbnail file={file} />
      <Words
        look={isReceipt ? 'strong' : 'note'}
        tone={isReceipt && !file.amount ? 'warning' : undefined}
        numberOfLines={2}
      >
        {captionOf(file)}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { width: `${100 / TILES_ACROSS}%`, gap: space.xs, padding: 6 },
});
