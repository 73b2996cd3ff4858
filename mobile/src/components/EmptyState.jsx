import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

/** A large icon, a title and a hint. `children` are the buttons that say what to do next. */
export function EmptyState({ icon, tone, title, hint, children }) {
  return (
    <View style={styles.container}>
      <View style={styles.message} aria-live="polite">
        <IconTile icon={icon} tone={tone} isLarge />
        <AppText variant="headline" role="heading" style={[styles.text, styles.title]}>
          {title}
        </AppText>
        {Boolean(hint) && (
          <AppText color="textMuted" style={styles.text}>
            {hint}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 12, paddingTop: 20 },
  message: { alignItems: 'center', gap: 8, paddingBottom: 12 },
  title: { marginTop: 8 },
  text: { textAlign: 'center' },
});
