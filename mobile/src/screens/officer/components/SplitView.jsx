/** A list with, on a tablet, the open item in a pane beside it. */
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../../components/EmptyState';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { createThemedStyles, useTheme } from '../../../theme';
import { StaleDataBanner } from './StaleDataBanner';

/** `openItem(id)` sets `openId` on a tablet, and calls `openOnPhone(id)` otherwise. */
export function useSplitView(openOnPhone) {
  const { isTablet } = useTheme();
  const [openId, setOpenId] = useState(null);
  return isTablet ? { openId, openItem: setOpenId } : { openId: null, openItem: openOnPhone };
}

/** `children` is the list. Without a `detail`, the pane is an EmptyState of `placeholder`. */
export function SplitView({ detail, placeholder, children }) {
  const styles = useStyles();
  const { isTablet } = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.list}>{children}</View>
      {isTablet && (
        <View style={styles.pane}>
          {detail || (
            <View style={[styles.content, styles.placeholder]}>
              <EmptyState {...placeholder} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

/** The `detail` of a SplitView. Calls `children` with the data of `query`. */
export function DetailPane({ query, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 16 }]}
      >
        {query.isRefetchError && <StaleDataBanner query={query} />}
        <QueryBoundary query={query}>{children}</QueryBoundary>
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

/** Wraps a row of the list, and marks it while its item is in the pane. */
export function SplitViewRow({ isOpen, children }) {
  const styles = useStyles();
  return (
    <View>
      {isOpen && <View style={styles.openMarker} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 },
  pane: { flex: 1.1, borderLeftWidth: 1, borderLeftColor: colors.divider },
  content: { gap: 12, padding: 16 },
  placeholder: { flex: 1, justifyContent: 'center' },
  footer: {
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  openMarker: {
    position: 'absolute',
    top: 12,
    bottom: 12,
    left: -11,
    width: 4,
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
}));
