import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { createBrowserNotifications } from './browserNotifications';

const TOKEN_KEY = 'landfall-dev/sessionToken';

/** Returns stand-ins for the device services that a browser lacks. */
export function createBrowserFakes() {
  return {
    secureStore: {
      readToken: async () => localStorage.getItem(TOKEN_KEY),
      writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      removeToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    haptics: { signalSuccess() {}, signalError() {} },
    dateTimePicker: { InlinePicker: BrowserDatePicker },
    files: browserFiles,
    notifications: createBrowserNotifications(),
  };
}
