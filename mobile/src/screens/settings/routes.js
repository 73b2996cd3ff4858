import { AboutScreen } from './AboutScreen';
import { HelpScreen } from './HelpScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens = { Settings: SettingsScreen, Help: HelpScreen, About: AboutScreen };
