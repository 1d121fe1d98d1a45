import Ionicons from '@expo/vector-icons/Ionicons';
import { palette, size as sizes } from '../theme';

/** An icon. Screen readers pass over it, so what it means must also be said in words. */
export default function Glyph({ name, color = palette.muted, size = sizes.icon }) {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}
