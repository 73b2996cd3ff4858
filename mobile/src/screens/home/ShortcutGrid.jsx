import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { listMissingDates } from '../../domain/effortLog';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../theme';

const ICON_BY_ROUTE_NAME = {
  PreTripNotice: 'boat-outline',
  CatchLog: 'fish-outline',
  Notices: 'document-text-outline',
  Disposal: 'receipt-outline',
  TepReport: 'shield-checkmark-outline',
  Tracker: 'radio-outline',
};

/** The Catch log tile counts the days of `operation` that have no entry. */
export function ShortcutGrid({ operation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const nowMs = useNow();
  const missingDayCount = operation ? listMissingDates(operation, nowMs).length : 0;
  return (
    <View style={styles.grid}>
      {Object.entries(ICON_BY_ROUTE_NAME).map(([routeName, icon]) => (
        <Card
          key={routeName}
          onPress={() => navigation.navigate(routeName)}
          style={[styles.tile, isLargeText && styles.wideTile]}
        >
          <Icon name={icon} color="primary" size={26} />
          <AppText variant="label" style={styles.label}>
            {t(`home.shortcuts.${routeName}`)}
          </AppText>
          {routeName === 'CatchLog' && missingDayCount > 0 && (
            <AppText variant="caption" color="warning" style={styles.label}>
              {t('home.missingDays', { count: missingDayCount })}
            </AppText>
          )}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingVertical: 12,
  },
  wideTile: { flexBasis: '45%' },
  label: { textAlign: 'center' },
});
