import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { Card } from './Card';

/** Placeholder cards for content that is loading. */
export function Skeleton({ cardCount = 3 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <View style={[styles.bar, { width: '45%' }]} />
          <View style={[styles.bar, { width: '90%' }]} />
          <View style={[styles.bar, { width: '70%' }]} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: 12 },
  bar: { height: 14, borderRadius: 7, backgroundColor: colors.divider },
}));
