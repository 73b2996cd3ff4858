import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '../theme';
import { Touchable } from './Touchable';

/** A surface whose children are 12 apart. With `onPress`, the whole card is a button. */
export function Card({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: 12,
    padding: 16,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
