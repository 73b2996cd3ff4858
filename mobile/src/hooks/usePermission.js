import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { useServices } from './useRuntime';

/**
 * The permission of the device service `serviceName`, read again on each return to the app.
 * `state` is undefined until it is known. `requestPermission` opens the phone's settings if it must.
 */
export function usePermission(serviceName) {
  const services = useServices();
  const service = services[serviceName];
  const { data: state, refetch } = useQuery({
    queryKey: ['permission', serviceName],
    queryFn: () => service.getPermission(),
    networkMode: 'always',
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
  });

  function requestPermission() {
    const answer = state === 'blocked' ? Linking.openSettings() : service.requestPermission();
    return answer.then(() => refetch(), services.crashReporter.reportError);
  }
  return { state, requestPermission };
}
