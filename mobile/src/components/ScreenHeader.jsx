import { DrawerActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const LEADING_ICONS = { back: 'arrow-back', menu: 'menu-outline', close: 'close' };
// The header does not scroll, so its text grows less than the content's.
export const HEADER_MAX_TEXT_SCALE = 1.3;

/** `leading` is `back`, `close`, or `menu` on a tab. */
export function ScreenHeader({ title, leading = 'back', trailing }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, { paddingTop: insets.top + 4 }]}>
      <IconButton
        icon={LEADING_ICONS[leading]}
        label={t(`common.${leading}`)}
        onPress={() =>
          leading === 'menu' ? navigation.dispatch(DrawerActions.openDrawer()) : navigation.goBack()
        }
      />
      <AppText
        variant="header"
        role="heading"
        maxScale={HEADER_MAX_TEXT_SCALE}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 4,
    paddingRight: 16,
    paddingBottom: 4,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
  trailing: { maxWidth: '60%' },
}));
