import { useEffect } from 'react';
import { usePermission } from './usePermission';
import { useRuntime, useSettings } from './useRuntime';

/**
 * Keeps the scheduled notifications of `group` equal to `reminders`. iOS keeps 64 in all.
 * @param {{ id: string, atMs: number, title: string, body: string, route: object }[]} reminders
 */
export function useReminders(group, reminders) {
  const { reminders: scheduler } = useRuntime();
  const { areRemindersEnabled } = useSettings().settings;
  // A permission that is granted later must schedule what could not be scheduled before.
  const { state: permissionState } = usePermission('notifications');
  // Compared by value, so that callers can build the list on every render.
  const remindersJson = JSON.stringify(areRemindersEnabled ? reminders : []);

  useEffect(() => {
    scheduler.replaceGroup(group, JSON.parse(remindersJson));
  }, [scheduler, group, remindersJson, permissionState]);
}
