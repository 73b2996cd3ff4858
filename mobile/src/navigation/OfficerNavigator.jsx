import { accountScreens } from '../screens/account/routes';
import { AdminScreen } from '../screens/officer/admin/AdminScreen';
import { adminScreens } from '../screens/officer/admin/routes';
import { ArrivalsScreen } from '../screens/officer/arrivals/ArrivalsScreen';
import { importScreens } from '../screens/officer/imports/routes';
import { InboxScreen } from '../screens/officer/inbox/InboxScreen';
import { inboxScreens } from '../screens/officer/inbox/routes';
import { peopleScreens } from '../screens/officer/people/routes';
import { TrackersScreen } from '../screens/officer/trackers/TrackersScreen';
import { settingsScreens } from '../screens/settings/routes';
import { officerTepScreens } from '../screens/tep/routes';
import { MainNavigator } from './MainNavigator';
import { ScreenStack } from './ScreenStack';
import { GENERAL_MENU_ITEMS } from './SideMenu';

const TABS = [
  { name: 'Inbox', icon: 'file-tray-full', component: InboxScreen },
  { name: 'Arrivals', icon: 'boat', component: ArrivalsScreen },
  { name: 'Trackers', icon: 'radio', component: TrackersScreen },
  { name: 'Admin', icon: 'people', component: AdminScreen },
];

function OfficerMain() {
  return <MainNavigator tabs={TABS} menuItems={GENERAL_MENU_ITEMS} />;
}

const SCREENS = {
  Main: OfficerMain,
  ...inboxScreens,
  ...adminScreens,
  ...peopleScreens,
  ...importScreens,
  ...officerTepScreens,
  ...settingsScreens,
  ...accountScreens,
};

export function OfficerNavigator() {
  return <ScreenStack screens={SCREENS} />;
}
