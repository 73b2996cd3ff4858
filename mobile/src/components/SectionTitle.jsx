import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

export function SectionTitle({ children }) {
  return (
    <AppText variant="title" role="heading" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { marginTop: 8 } });
