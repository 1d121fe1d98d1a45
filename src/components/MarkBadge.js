import { G, Path, Text } from 'react-native-svg';
import { markShape } from '../rules/vehicleOutline';
import { drawingFont, palette } from '../theme';

/** A numbered mark inside an Svg: a filled diamond when it is new, else an open circle. */
export default function MarkBadge({ mark }) {
  return (
    <G pointerEvents="none">
      <Path
        d={markShape(mark)}
        fill={mark.isNew ? palette.orange : palette.card}
        stroke={mark.isNew ? palette.card : palette.ink}
        strokeWidth={2}
      />
      <Text
        x={mark.x}
        y={mark.y + 5}
        textAnchor="middle"
        fontFamily={drawingFont}
        fontSize={14}
        fontWeight="700"
        fill={mark.isNew ? palette.onFill : palette.ink}
      >
        {mark.number}
      </Text>
    </G>
  );
}
