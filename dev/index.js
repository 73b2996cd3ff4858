import { App } from '@landfall/mobile/src/App';
import { createDeviceServices } from '@landfall/mobile/src/services/device';
import { createRuntime } from '@landfall/mobile/src/stores/runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createBrowserFakes } from './fakes/browserFakes';
import { SwitchPanel } from './switches/SwitchPanel';
import { applySwitches } from './switches/applySwitches';
import { createSwitchStore } from './switches/switchStore';

const isBrowser = Platform.OS === 'web';
// Set by the browser tests before the app loads.
const testRun = globalThis.landfallTestRun;

/** The API runs on the computer that serves the bundle, so a phone needs no setting. */
function getApiUrl() {
  const configuredUrl = testRun?.apiUrl ?? process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl;
  const hostname = isBrowser
    ? window.location.hostname
    : Constants.expoConfig.hostUri.split(':')[0];
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}

const services = {
  ...createDeviceServices({ apiUrl: getApiUrl() }),
  ...(isBrowser && createBrowserFakes()),
};
const switchStore = createSwitchStore(services.storage);
const runtime = createRuntime(applySwitches(services, switchStore));

function DevApp() {
  return (
    <>
      <App runtime={runtime} />
      {!testRun?.hidesSwitches && <SwitchPanel switchStore={switchStore} />}
    </>
  );
}

registerRootComponent(DevApp);
