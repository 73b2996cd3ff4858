import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';

/** Buttons side by side, or stacked when the text is large. */
export function ButtonRow({ children }) {
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={!isLargeText && styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 12 },
  row: { flexDirection: 'row' },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: '30%' },
});
