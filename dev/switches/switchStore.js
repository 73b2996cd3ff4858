import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/** The choices of each switch, with their labels. The first is the default. */
export const SWITCHES = {
  api: { label: 'API', choices: { server: 'Server', memory: 'In memory' } },
  signal: { label: 'Signal', choices: { online: 'Online', offline: 'Offline' } },
  delayMs: { label: 'Delay', choices: { 0: 'None', 3000: '3 s', 20000: '20 s (times out)' } },
  drop: { label: 'Drop', choices: { none: 'None', request: 'Request', reply: 'Reply' } },
  rejectStatus: {
    label: 'Reject changes with',
    choices: { 0: 'None', 401: '401', 422: '422', 503: '503' },
  },
};

const DEFAULT_VALUES = Object.fromEntries(
  Object.entries(SWITCHES).map(([name, { choices }]) => [name, Object.keys(choices)[0]]),
);

/** The values are stored, so that a test of offline work can include a reload. */
export function createSwitchStore(storage) {
  return createStore(
    persist(() => DEFAULT_VALUES, {
      name: 'dev/switches',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
