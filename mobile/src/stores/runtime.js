import { focusManager, onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { createApiClient } from '../services/api/client';
import { createClock } from '../services/clock';
import { createReminderScheduler } from '../services/reminders';
import { createRecordStorage } from '../services/storage';
import { createSessionStore } from './sessionStore';
import { createSettingsStore } from './settingsStore';

/** Builds the app's state from `services`. The screens and the background task share it. */
export function createRuntime(services) {
  const { reportError } = services.crashReporter;
  const records = createRecordStorage(services.storage, reportError);
  const clock = createClock(records, reportError);
  const reminders = createReminderScheduler({ ...services, clock, reportError });
  const connectionStore = createStore(() => ({ isConnected: true, isLive: false }));
  const settingsStore = createSettingsStore(records, reportError);
  const sessionStore = createSessionStore({
    services,
    records,
    clock,
    reminders,
    connectionStore,
    reportError,
  });
  let startup = null;
  let stopWatchingNetwork;

  /** Sending restarts before reads resume, so that a queued notice goes first. */
  function handleNetworkChange(isConnected) {
    connectionStore.setState({ isConnected });
    const sending = isConnected ? sessionStore.getState().userScope?.sender.restart() : null;
    onlineManager.setOnline(isConnected);
    return sending;
  }

  async function restoreState() {
    const [isConnected] = await Promise.all([
      services.network.getIsConnected(),
      clock.restore(),
      settingsStore.getState().restore(),
    ]);
    handleNetworkChange(isConnected);
    await sessionStore.getState().restore();
    stopWatchingNetwork = services.network.subscribe(handleNetworkChange);
  }

  /** Loads stored state, once. After a rejection, the next call tries again. */
  function start() {
    startup ??= restoreState().catch((error) => {
      startup = null;
      throw error;
    });
    return startup;
  }

  /** Reads the network state anew, as its events do not arrive while the app is suspended. */
  async function sendOutbox() {
    await start();
    await handleNetworkChange(await services.network.getIsConnected());
  }

  return {
    services,
    clock,
    reminders,
    connectionStore,
    settingsStore,
    sessionStore,
    publicApi: createApiClient({ services, clock }),
    start,
    sendOutbox,

    setIsInForeground(isInForeground) {
      if (isInForeground) sendOutbox().catch(reportError);
      focusManager.setFocused(isInForeground);
    },

    stop() {
      stopWatchingNetwork?.();
      sessionStore.getState().userScope?.close();
    },
  };
}
