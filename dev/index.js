import { App } from '@landfall/mobile/src/App';
import { createDeviceServices } from '@landfall/mobile/src/services/device';
import { createRuntime } from '@landfall/mobile/src/stores/runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createBrowserFakes } from './fakes/browserFakes';

const isBrowser = Platform.OS === 'web';

/** The API runs on the computer that serves the bundle, so a phone needs no setting. */
function getApiUrl() {
  const configuredUrl = globalThis.landfallTestRun?.apiUrl ?? process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl;
  const hostname = isBrowser
    ? window.location.hostname
    : Constants.expoConfig.hostUri.split(':')[0];
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}

const runtime = createRuntime({
  ...createDeviceServices({ apiUrl: getApiUrl() }),
  ...(isBrowser && createBrowserFakes()),
});

registerRootComponent(() => <App runtime={runtime} />);
