import { createFakeServices } from '../../test/fakeServices';
import { MS_PER_HOUR } from '../domain/time';
import { createReminderScheduler } from './reminders';

const SERVER_NOW_MS = 100 * MS_PER_HOUR;
const reminder = { id: 'a', atMs: SERVER_NOW_MS + MS_PER_HOUR };

function createScheduler() {
  const { notifications, crashReporter } = createFakeServices();
  const clock = {
    getNowMs: () => SERVER_NOW_MS,
    toDeviceMs: (serverMs) => serverMs - 3 * MS_PER_HOUR,
  };
  return {
    notifications,
    scheduler: createReminderScheduler({ notifications, clock, ...crashReporter }),
  };
}

test('a reminder is scheduled by the device’s clock', async () => {
  const { notifications, scheduler } = createScheduler();

  await scheduler.replaceGroup('prior', [reminder]);

  expect(notifications.scheduled.get('prior/a').atMs).toBe(reminder.atMs - 3 * MS_PER_HOUR);
});

test('a reminder in the past is not scheduled', async () => {
  const { notifications, scheduler } = createScheduler();

  await scheduler.replaceGroup('prior', [{ id: 'a', atMs: SERVER_NOW_MS }]);

  expect(notifications.scheduled.size).toBe(0);
});

test('replacing a group leaves the other groups', async () => {
  const { notifications, scheduler } = createScheduler();
  await scheduler.replaceGroup('prior', [reminder]);
  await scheduler.replaceGroup('tracker', [reminder]);

  await scheduler.replaceGroup('prior', []);

  expect([...notifications.scheduled.keys()]).toEqual(['tracker/a']);
});

test('a permission that can still be granted is asked for once', async () => {
  const { notifications, scheduler } = createScheduler();
  notifications.getPermission.mockResolvedValue('denied');
  notifications.requestPermission.mockResolvedValue('denied');

  await scheduler.replaceGroup('prior', [reminder]);
  await scheduler.replaceGroup('tracker', [reminder]);

  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});
