import { useQuery } from '@tanstack/react-query';
import { useServices, useSettings } from './useRuntime';

/** Returns whether reminders are off in the app's settings, or refused in the phone's. */
export function useAreRemindersBlocked() {
  const { notifications } = useServices();
  const { areRemindersEnabled } = useSettings().settings;
  // A query is read again on each return to the app, which may be from the phone's settings.
  const { data: permission } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });
  return !areRemindersEnabled || permission === 'denied' || permission === 'blocked';
}
