import { useRef, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControlProps } from '../hooks/useRefreshControlProps';
import { RevealContext, useRevealer } from '../hooks/useReveal';
import { createThemedStyles, MAX_CONTENT_WIDTH } from '../theme';
import { ScreenHeader } from './ScreenHeader';

/** A header over `children` that fill the rest. For a screen whose content is its own list. */
export function ScreenFrame({ title, leading, trailing, footer, onFooterLayout, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // On a tab, the tab bar already keeps the footer clear of the home bar.
  const bottomInset = leading === 'menu' ? 0 : insets.bottom;
  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <ScreenHeader title={title} leading={leading} trailing={trailing} />
      {children}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View onLayout={onFooterLayout} style={[styles.footer, { paddingBottom: bottomInset }]}>
            <View style={[styles.column, styles.footerColumn]}>{footer}</View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/**
 * A screen whose `children` scroll, 12 apart. `footer` stays above the keyboard.
 * `onRefresh` enables pull to refresh, and returns a promise. `isWide` has room for two columns.
 */
export function Screen({ onRefresh, isWide = false, children, ...frameProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const reveal = useRevealer(scrollRef, contentRef);
  const refreshControlProps = useRefreshControlProps(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame
      {...frameProps}
      onFooterLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        ref={scrollRef}
        tabIndex={0}
        bottomOffset={footerHeight + 24}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={onRefresh && <RefreshControl {...refreshControlProps} />}
        contentContainerStyle={{ paddingBottom: frameProps.footer ? 0 : insets.bottom }}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.column, isWide && styles.wideColumn]}
        >
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', gap: 12, padding: 16 },
  wideColumn: { maxWidth: 1.5 * MAX_CONTENT_WIDTH },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  footerColumn: { paddingVertical: 12 },
}));
