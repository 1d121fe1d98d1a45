import { StyleSheet } from 'react-native';
import { isPhoto } from '../rules/attachments';
import { extensionOf } from '../rules/fileNames';
import { palette, radius } from '../theme';
import FileSymbol from './FileSymbol';
import StoredImage from './StoredImage';

/** An attachment as a square, as wide as its place or as `side`. */
export default function Thumbnail({ file, side = '100%' }) {
  const style = [styles.square, { width: side }];
  return isPhoto(file) ? (
    <StoredImage thumbnail path={file.localPath} label="Thumbnail" style={style} />
  ) : (
    <FileSymbol
      icon="document-outline"
      text={extensionOf(file.localPath).toUpperCase()}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  square: { aspectRatio: 1, borderRadius: radius.control, backgroundColor: palette.wash },
});
