import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFileUri } from '../hooks/useFileUri';
import FileSymbol from './FileSymbol';

/** One of the logbook's pictures. A `thumbnail` fills its box; any other is shown whole. */
export default function StoredImage({ path, label, thumbnail = false, style }) {
  const uri = useFileUri(path, { thumbnail });
  const [unreadable, setUnreadable] = useState(null);
  if (uri === null || uri === unreadable) {
    return <FileSymbol icon="help-circle-outline" text="Missing" style={style} />;
  }
  return (
    <View style={[styles.box, style]}>
      {uri && (
        <Image
          source={{ uri }}
          // A thumbnail inside a button would be a second TalkBack stop.
          accessible={!thumbnail}
          accessibilityLabel={label}
          contentFit={thumbnail ? 'cover' : 'contain'}
          // Its disk cache would keep a copy of a photo after the photo is deleted.
          cachePolicy="memory"
          allowDownscaling={thumbnail}
          onError={() => setUnreadable(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { overflow: 'hidden' },
});
