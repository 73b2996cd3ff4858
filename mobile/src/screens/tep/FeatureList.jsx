import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';

export function FeatureList({ features, variant = 'body' }) {
  return (
    <View style={styles.list}>
      {features.map((feature) => (
        <View key={feature} style={styles.row}>
          <AppText variant={variant} color="primary" aria-hidden>
            •
          </AppText>
          <AppText variant={variant} style={styles.text}>
            {feature}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 4 },
  row: { flexDirection: 'row', gap: 8 },
  text: { flex: 1 },
});
