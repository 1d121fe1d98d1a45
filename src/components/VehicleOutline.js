import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { OUTLINE, PARTS, placeMarks } from '../rules/vehicleOutline';
import { palette } from '../theme';
import MarkBadge from './MarkBadge';

const DRAWN = Object.entries(PARTS).filter(([, part]) => part.path);

/** A vehicle with its numbered marks. The marks and the parts are also listed in words. */
export default function VehicleOutline({ marks, width, onPick }) {
  return (
    <View accessible role="img" aria-label="Vehicle outline" style={[styles.box, { width }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${OUTLINE.width} ${OUTLINE.height}`}>
        {DRAWN.map(([name, { path, detail, shaded, transform }]) => {
          const onPress = onPick && (() => onPick(name));
          return (
            <G key={name} transform={transform} stroke={palette.outline} strokeLinejoin="round">
              <Path
                d={path}
                fill={shaded ? palette.line : palette.card}
                strokeWidth={1.5}
                onPress={onPress}
              />
              {detail && <Path d={detail} fill={palette.line} onPress={onPress} />}
            </G>
          );
        })}
        {placeMarks(marks).map((mark) => (
          <MarkBadge key={mark.id} mark={mark} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { maxWidth: '100%', alignSelf: 'center', aspectRatio: OUTLINE.width / OUTLINE.height },
});
