import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, MAX_CONTENT_WIDTH } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/**
 * A panel over the bottom of the screen. Render it only while it is open. Its content scrolls,
 * unless `isFullHeight` is set for content that has a list of its own.
 */
export function Sheet({ title, onClose, isFullHeight = false, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentStyle = [styles.content, { paddingBottom: insets.bottom + 16 }];
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + 24 }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <View style={[styles.panel, isFullHeight && styles.fill]} onAccessibilityEscape={onClose}>
          <View style={styles.header}>
            <AppText variant="header" role="heading" style={styles.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {isFullHeight ? (
            <View style={[contentStyle, styles.fill]}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: 8, paddingLeft: 16 },
  content: { gap: 12, paddingHorizontal: 16 },
  fill: { flex: 1 },
}));
