import { useDrawerStatus } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Logo } from '../components/Logo';
import { Touchable } from '../components/Touchable';
import { useUserScope } from '../hooks/useRuntime';
import { CONTROL_HEIGHT, createThemedStyles } from '../theme';

export const GENERAL_MENU_ITEMS = [
  { name: 'Settings', icon: 'settings-outline' },
  { name: 'Help', icon: 'help-circle-outline' },
  { name: 'About', icon: 'information-circle-outline' },
];

/** Each of `items` is `{ name, icon, isTab? }`, where `name` is a route. */
export function SideMenu({ items, navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { user } = useUserScope();
  const isOpen = useDrawerStatus() === 'open';

  function openItem({ name, isTab }) {
    navigation.closeDrawer();
    if (isTab) navigation.navigate('Tabs', { screen: name });
    else navigation.navigate(name);
  }

  return (
    <ScrollView
      aria-hidden={!isOpen}
      contentContainerStyle={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View style={styles.header}>
        <Logo size={48} />
        <View style={styles.text}>
          <AppText variant="title">{user.displayName}</AppText>
          <AppText variant="secondary" color="textMuted">
            {t(`navigation.roles.${user.role}`)}
          </AppText>
        </View>
      </View>
      {items.map((item) => (
        <Touchable
          key={item.name}
          tabIndex={isOpen ? 0 : -1}
          onPress={() => openItem(item)}
          style={styles.item}
        >
          <Icon name={item.icon} color="primary" size={24} />
          <AppText variant="bodyStrong" style={styles.text}>
            {t(`navigation.${item.name}`)}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginBottom: 8,
    padding: 20,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  item: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 20,
  },
  text: { flex: 1 },
}));
