import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { listTripSteps } from '../../domain/tripProgress';
import { useTheme } from '../../theme';

const STEP_APPEARANCES = {
  received: { barColor: 'accent', textColor: 'onHero', icon: 'checkmark' },
  unsent: { barColor: 'heroWarning', textColor: 'heroWarning', icon: 'time-outline' },
  todo: { barColor: 'heroTrack', textColor: 'onHeroMuted' },
};

export function TripSteps({ operation }) {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  return (
    <View style={styles.steps}>
      {listTripSteps(operation).map(({ name, state }) => {
        const { barColor, textColor, icon } = STEP_APPEARANCES[state];
        const label = t(`home.steps.${name}`);
        return (
          <View
            key={name}
            accessible
            role="img"
            aria-label={t(`home.stepStates.${state}`, { label })}
            style={[styles.step, isLargeText && styles.wideStep]}
          >
            <View style={[styles.bar, { backgroundColor: colors[barColor] }]} />
            <View style={styles.label}>
              <AppText variant="caption" color={textColor}>
                {label}
              </AppText>
              {icon && <Icon name={icon} size={12} color={textColor} />}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  step: { flex: 1, gap: 4 },
  wideStep: { flexBasis: '45%' },
  bar: { height: 4, borderRadius: 2 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
