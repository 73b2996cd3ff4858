import { Pressable } from 'react-native';
import { PRESSED_OPACITY } from '../theme';

/** A Pressable that is announced as a button and dims while it is pressed. */
export function Touchable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]}
      {...props}
    />
  );
}
