import { StyleSheet, View } from 'react-native';

/** Puts its children at opposite ends of a line, and wraps them when they do not fit. */
export function SpacedRow({ style, ...props }) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
