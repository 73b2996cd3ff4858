import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { SpacedRow } from './SpacedRow';

/** A label and its value on one line. A long value moves under the label. */
export function KeyValueRow({ label, value, valueColor }) {
  return (
    <SpacedRow accessible>
      <AppText color="textMuted" style={styles.text}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" color={valueColor} style={styles.text}>
        {value}
      </AppText>
    </SpacedRow>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
