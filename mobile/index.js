import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/App';
import { requireHttpsUrl } from './src/config/apiUrl';
import { createDeviceServices } from './src/services/device';
import { registerBackgroundSending } from './src/services/device/backgroundTask';
import { createRuntime } from './src/stores/runtime';

const services = createDeviceServices({
  apiUrl: requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL),
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
});
const runtime = createRuntime(services);

preventAutoHideAsync();
registerBackgroundSending(runtime.sendOutbox).catch(services.crashReporter.reportError);
registerRootComponent(() => <App runtime={runtime} />);
