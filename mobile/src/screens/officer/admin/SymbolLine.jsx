import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useReference } from '../../../hooks/useReference';
import { createThemedStyles } from '../../../theme';

/** A fishery symbol as a badge, beside its name. */
export function SymbolLine({ symbol }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const details = useReference().findSymbol(symbol);
  return (
    <View accessible style={styles.line}>
      <View style={styles.badge}>
        <AppText variant="label" color="info">
          {symbol}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText>{details?.name}</AppText>
        {!details?.supported && (
          <AppText variant="secondary" color="textMuted">
            {t('admin.symbols.unsupported')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  badge: {
    minWidth: 44,
    alignItems: 'center',
    padding: 6,
    borderRadius: 8,
    backgroundColor: colors.infoTint,
  },
  text: { flexShrink: 1 },
}));
