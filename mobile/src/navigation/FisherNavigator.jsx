import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnsent, needsFisher } from '../domain/submissions';
import { useAuthorities } from '../hooks/useAuthorities';
import { useServices, useSession } from '../hooks/useRuntime';
import { useSubmissions } from '../hooks/useSubmissions';
import { accountScreens } from '../screens/account/routes';
import { NotEligibleScreen } from '../screens/auth/NotEligibleScreen';
import { authorityScreens } from '../screens/authorities/routes';
import { ReceiverSync } from '../screens/disposal/ReceiverSync';
import { disposalScreens } from '../screens/disposal/routes';
import { effortScreens } from '../screens/effort/routes';
import { HomeScreen } from '../screens/home/HomeScreen';
import { NoticesScreen } from '../screens/notices/NoticesScreen';
import { PriorReminders } from '../screens/notices/PriorReminders';
import { noticeScreens } from '../screens/notices/routes';
import { operationScreens } from '../screens/operations/routes';
import { OutboxScreen } from '../screens/outbox/OutboxScreen';
import { OutboxSync } from '../screens/outbox/OutboxSync';
import { outboxScreens } from '../screens/outbox/routes';
import { quotaScreens } from '../screens/quota/routes';
import { settingsScreens } from '../screens/settings/routes';
import { tepScreens } from '../screens/tep/routes';
import { trackerScreens } from '../screens/tracker/routes';
import { TrackerSync } from '../screens/tracker/TrackerSync';
import { tripScreens } from '../screens/trips/routes';
import { MainNavigator } from './MainNavigator';
import { ScreenStack } from './ScreenStack';
import { GENERAL_MENU_ITEMS } from './SideMenu';

const MENU_ITEMS = [
  { name: 'Authorities', icon: 'id-card-outline' },
  { name: 'Trips', icon: 'boat-outline' },
  { name: 'Drafts', icon: 'create-outline' },
  { name: 'TepGuide', icon: 'book-outline' },
  { name: 'Outbox', icon: 'paper-plane-outline', isTab: true },
  ...GENERAL_MENU_ITEMS,
];

function useReminderTaps() {
  const { notifications } = useServices();
  const navigation = useNavigation();
  useEffect(
    () => notifications.subscribeToTaps(({ name, params }) => navigation.navigate(name, params)),
    [notifications, navigation],
  );
}

function FisherMain() {
  const { t } = useTranslation();
  const { submissions } = useSubmissions();
  const badgeCount = submissions.filter((item) => isUnsent(item) || needsFisher(item)).length;
  useReminderTaps();
  const tabs = [
    { name: 'Home', icon: 'home', component: HomeScreen },
    { name: 'Notices', icon: 'document-text', component: NoticesScreen },
    {
      name: 'Outbox',
      icon: 'paper-plane',
      component: OutboxScreen,
      badgeCount,
      badgeLabel: t('navigation.outboxWithCount', { count: badgeCount }),
    },
  ];
  return <MainNavigator tabs={tabs} menuItems={MENU_ITEMS} />;
}

const SCREENS = {
  Main: FisherMain,
  ...operationScreens,
  ...noticeScreens,
  ...quotaScreens,
  ...outboxScreens,
  ...trackerScreens,
  ...effortScreens,
  ...disposalScreens,
  ...tripScreens,
  ...tepScreens,
  ...authorityScreens,
  ...settingsScreens,
  ...accountScreens,
};

export function FisherNavigator() {
  const { query } = useAuthorities();
  const hasEnteredApp = useSession((session) => session.hasEnteredApp);
  const enterApp = useSession((session) => session.enterApp);
  const isEligible = query.data?.eligible;

  useEffect(() => {
    if (isEligible && !hasEnteredApp) enterApp();
  }, [isEligible, hasEnteredApp, enterApp]);

  if (!hasEnteredApp) return <NotEligibleScreen onViewRecords={enterApp} />;
  return (
    <>
      <ScreenStack screens={SCREENS} />
      {/* These render nothing. They keep offline data and reminders current on every screen. */}
      <OutboxSync />
      <PriorReminders />
      <TrackerSync />
      <ReceiverSync />
    </>
  );
}
