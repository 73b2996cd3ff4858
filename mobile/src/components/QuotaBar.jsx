import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../theme';

const BAR_HEIGHT = 8;
const PENDING_OPACITY = 0.45;
const AnimatedRect = Animated.createAnimatedComponent(Rect);

/** Grows to `fraction` of the bar. `withTiming` skips the animation under reduced motion. */
function Segment({ fraction, color, opacity }) {
  const percent = useSharedValue(0);
  useEffect(() => {
    percent.set(withTiming(Math.min(fraction, 1) * 100, { duration: 500 }));
  }, [percent, fraction]);
  const animatedProps = useAnimatedProps(() => ({ width: `${percent.get()}%` }));
  return (
    <AnimatedRect
      animatedProps={animatedProps}
      height={BAR_HEIGHT}
      fill={color}
      opacity={opacity}
    />
  );
}

/** How much of `unit` is reported, with `pendingKg` more in a lighter shade. Red when over. */
export function QuotaBar({ unit, pendingKg }) {
  const { colors } = useTheme();
  const { allocationKg, reportedKg, availableKg } = unit;
  const getFraction = (weightKg) => (weightKg > 0 ? weightKg / allocationKg : 0);
  const isOver = pendingKg > availableKg;
  const color = isOver ? colors.danger : colors.primary;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.divider }]}>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Segment
          fraction={getFraction(reportedKg + pendingKg)}
          color={color}
          opacity={isOver ? 1 : PENDING_OPACITY}
        />
        <Segment fraction={getFraction(reportedKg + Math.min(pendingKg, 0))} color={color} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, overflow: 'hidden' },
});
