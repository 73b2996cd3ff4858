import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useTheme } from '../../theme';
import { FeatureList } from './FeatureList';
import { ProtectionPill } from './ProtectionPill';
import { SpeciesPicture } from './SpeciesPicture';

export function SpeciesCard({ species, onPress }) {
  const { isLargeText } = useTheme();
  return (
    <Card onPress={onPress}>
      <View style={[styles.heading, !isLargeText && styles.row]}>
        <SpeciesPicture species={species} width={isLargeText ? '100%' : '42%'} />
        <View style={styles.names}>
          <AppText variant="bodyStrong">{species.commonName}</AppText>
          <AppText variant="secondary" color="textMuted" style={styles.scientificName}>
            {species.scientificName}
          </AppText>
          <ProtectionPill species={species} />
        </View>
      </View>
      <FeatureList features={species.features} variant="secondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center' },
  names: { flexShrink: 1 },
  scientificName: { marginBottom: 8 },
});
