import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../theme';

/** A decorative Ionicon in a `color` token. Screen readers skip it. */
export function Icon({ name, size = 20, color = 'textMuted', style }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
