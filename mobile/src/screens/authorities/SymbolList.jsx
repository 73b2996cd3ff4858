import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { listSupportedSymbols } from '../../domain/preTripNotice';
import { useReference } from '../../hooks/useReference';
import { createThemedStyles } from '../../theme';

/** The supported symbols of a primary licence, and a note that counts the hidden ones. */
export function SymbolList({ licence }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { findSymbol } = useReference();
  const symbols = listSupportedSymbols(licence, findSymbol);
  const hiddenCount = licence.symbols.length - symbols.length;
  return (
    <>
      <AppText variant="label" role="heading">
        {t('authorities.symbols.title')}
      </AppText>
      {symbols.map(({ symbol, name }) => (
        <View key={symbol} accessible style={styles.row}>
          <View style={styles.badge}>
            <AppText variant="label" color="info">
              {symbol}
            </AppText>
          </View>
          <AppText style={styles.name}>{name}</AppText>
        </View>
      ))}
      {licence.symbols.length === 0 && (
        <AppText color="textMuted">{t('authorities.symbols.none')}</AppText>
      )}
      {hiddenCount > 0 && (
        <Banner
          tone="neutral"
          icon="eye-off-outline"
          text={t('authorities.symbols.hidden', { count: hiddenCount })}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  badge: {
    minWidth: 48,
    alignItems: 'center',
    padding: 6,
    borderRadius: 8,
    backgroundColor: colors.infoTint,
  },
  name: { flex: 1 },
}));
