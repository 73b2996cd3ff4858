import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SymbolsSheet } from '../forms/LicenceSheets';
import { SymbolLine } from '../SymbolLine';
import { LicenceSection } from './LicenceSection';

export function SymbolsSection({ licence }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LicenceSection
        title={t('admin.symbols.title')}
        emptyText={t('admin.symbols.empty')}
        action={{
          icon: 'create-outline',
          label: t('admin.symbols.change'),
          onPress: () => setIsOpen(true),
        }}
      >
        {licence.symbols.length > 0 && (
          <View style={styles.lines}>
            {licence.symbols.map((symbol) => (
              <SymbolLine key={symbol} symbol={symbol} />
            ))}
          </View>
        )}
      </LicenceSection>
      {isOpen && <SymbolsSheet licence={licence} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ lines: { gap: 8, paddingVertical: 12 } });
