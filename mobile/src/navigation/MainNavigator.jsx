import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { textVariants, useTheme } from '../theme';
import { SideMenu } from './SideMenu';

const Drawer = createDrawerNavigator();
const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 60;
const TAB_MAX_TEXT_SCALE = 1.2;

function TabNavigator({ tabs }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const getColor = (isFocused) => (isFocused ? 'primary' : 'textMuted');
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
        tabBarBadgeStyle: {
          backgroundColor: colors.warning,
          color: colors.surface,
          fontFamily: textVariants.chip.fontFamily,
          fontSize: 12,
        },
      }}
    >
      {tabs.map(({ name, icon, component, badgeCount, badgeLabel }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarBadge: badgeCount || undefined,
            tabBarAccessibilityLabel: badgeCount ? badgeLabel : t(`navigation.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={getColor(focused)} />
            ),
            tabBarLabel: ({ focused }) => (
              <AppText variant="chip" color={getColor(focused)} maxScale={TAB_MAX_TEXT_SCALE}>
                {t(`navigation.${name}`)}
              </AppText>
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

/** The side menu of `menuItems` around the bottom `tabs`. */
export function MainNavigator({ tabs, menuItems }) {
  return (
    <Drawer.Navigator
      screenOptions={{ headerShown: false, drawerType: 'front', drawerStyle: { width: 296 } }}
      drawerContent={({ navigation }) => <SideMenu items={menuItems} navigation={navigation} />}
    >
      <Drawer.Screen name="Tabs">{() => <TabNavigator tabs={tabs} />}</Drawer.Screen>
    </Drawer.Navigator>
  );
}
