/** The group of the reminders about unsent notices. Each has the id of its submission. */
export const UNSENT_REMINDER_GROUP = 'unsent';

/** Local notifications in named groups. Changes run one at a time, so they never interleave. */
export function createReminderScheduler({ notifications, clock, reportError }) {
  let lastChange = Promise.resolve();
  let hasAskedPermission = false;

  function enqueueChange(applyChange) {
    lastChange = lastChange.then(applyChange).catch(reportError);
    return lastChange;
  }

  async function cancelByPrefix(idPrefix) {
    const ids = await notifications.listScheduledIds();
    await Promise.all(ids.filter((id) => id.startsWith(idPrefix)).map(notifications.cancel));
  }

  /**
   * Asks once a run, when there is first something to be reminded of. `denied` is asked too, as
   * Android 13 reports it before the first prompt.
   */
  async function ensurePermission() {
    const permission = await notifications.getPermission();
    if (hasAskedPermission || ['granted', 'blocked'].includes(permission)) return permission;
    hasAskedPermission = true;
    return notifications.requestPermission();
  }

  async function replaceGroup(group, reminders) {
    await cancelByPrefix(`${group}/`);
    const futureReminders = reminders.filter((reminder) => reminder.atMs > clock.getNowMs());
    if (futureReminders.length === 0 || (await ensurePermission()) !== 'granted') return;
    for (const reminder of futureReminders) {
      const id = `${group}/${reminder.id}`;
      await notifications.schedule({ ...reminder, id, atMs: clock.toDeviceMs(reminder.atMs) });
    }
  }

  return {
    replaceGroup: (group, reminders) => enqueueChange(() => replaceGroup(group, reminders)),
    cancel: (group, id) => enqueueChange(() => notifications.cancel(`${group}/${id}`)),
    cancelAll: () => enqueueChange(() => cancelByPrefix('')),
  };
}
