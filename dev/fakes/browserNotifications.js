/**
 * Keeps scheduled reminders in memory. In the browser console, `landfallReminders.list()` shows
 * them and `landfallReminders.tap(id)` acts as a tap on one.
 */
export function createBrowserNotifications() {
  const remindersById = new Map();
  const tapListeners = new Set();
  globalThis.landfallReminders = {
    list: () => [...remindersById.values()],
    tap: (id) => tapListeners.forEach((listener) => listener(remindersById.get(id).route)),
  };

  return {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    schedule: async (reminder) => remindersById.set(reminder.id, reminder),
    listScheduledIds: async () => [...remindersById.keys()],
    cancel: async (id) => remindersById.delete(id),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
