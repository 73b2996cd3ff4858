import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';
import { SpacedRow } from '../SpacedRow';

const SLOT_KINDS = ['ping', 'gap', 'manual', 'unsent', 'unknown'];
const HOURS_PER_SLOT = 0.5;

/** Draws the slots of `listStripSlots`. The kinds differ in shape as well as in colour. */
export function PingStrip({ slots }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const shownKinds = SLOT_KINDS.filter((kind) => slots.includes(kind));
  const summary = shownKinds.map((kind) =>
    t(`tracker.strip.summaries.${kind}`, {
      count: slots.filter((slot) => slot === kind).length * HOURS_PER_SLOT,
    }),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('tracker.strip.label', { summary: summary.join(', ') })}
      style={styles.container}
    >
      <View style={styles.slots}>
        {slots.map((kind, index) => (
          <View key={index} style={[styles.slot, styles[kind]]} />
        ))}
      </View>
      <SpacedRow>
        <AppText variant="caption" color="textMuted">
          {t('tracker.strip.start')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('tracker.strip.end')}
        </AppText>
      </SpacedRow>
      <View style={styles.legend}>
        {shownKinds.map((kind) => (
          <View key={kind} style={styles.legendItem}>
            <View style={styles.swatchFrame}>
              <View style={[styles.swatch, styles[kind]]} />
            </View>
            <AppText variant="caption" color="textMuted">
              {t(`tracker.strip.kinds.${kind}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: 4 },
  slots: { height: 34, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  slot: { flex: 1, borderRadius: 3 },
  ping: { height: '76%', backgroundColor: colors.success },
  gap: { height: '24%', backgroundColor: colors.inputBorder },
  manual: { height: '100%', borderRadius: 8, backgroundColor: colors.primary },
  unsent: { height: '100%', borderRadius: 8, borderWidth: 2, borderColor: colors.warning },
  unknown: { height: '76%', borderWidth: 1, borderColor: colors.inputBorder },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 12 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  swatchFrame: { height: 14, justifyContent: 'center' },
  swatch: { width: 8, borderRadius: 2 },
}));
