import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createThemedStyles, RADIUS, useTheme } from '../../theme';

const WAVE_PATHS = [
  'M0 62 C70 40 120 74 200 58 S310 22 360 36 V100 H0 Z',
  'M0 82 C80 66 150 94 230 76 S320 58 360 64 V100 H0 Z',
];

/** The dark card at the top of Home, with a swell behind its content. */
export function HeroCard({ children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.card}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 360 100" preserveAspectRatio="none">
          {WAVE_PATHS.map((path) => (
            <Path key={path} d={path} fill={colors.accent} opacity={0.07} />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: 14,
    padding: 16,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.hero,
  },
}));
