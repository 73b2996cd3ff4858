import { getAdapter } from 'axios';
import { createFakeApiAdapter } from '../fakeApi';
import { buildErrorReply, toAxiosResponse } from '../fakeApi/replies';

const REJECTION_MESSAGE = 'Refused by the reject switch of the dev app.';

function wait(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

function isChangeRequest({ method, url }) {
  return method !== 'get' && !url.startsWith('/auth/');
}

function wrapAdapter(adapterByApi, getSwitches) {
  return async (config) => {
    const { api, signal, drop, ...switches } = await getSwitches();
    const delayMs = Number(switches.delayMs);
    const rejectStatus = Number(switches.rejectStatus);
    if (signal === 'offline') throw new Error('The signal switch is set to offline');
    if (delayMs > 0) await wait(Math.min(delayMs, config.timeout));
    if (delayMs > config.timeout) throw new Error(`Timed out after ${config.timeout} ms`);
    if (drop === 'request') throw new Error('The drop switch dropped the request');
    if (rejectStatus && isChangeRequest(config)) {
      return toAxiosResponse(config, buildErrorReply(rejectStatus, 'rejected', REJECTION_MESSAGE));
    }
    const response = await adapterByApi[api](config);
    if (drop === 'reply') throw new Error('The drop switch dropped the reply');
    return response;
  };
}

function wrapNetwork(network, switchStore, getSwitches) {
  async function getIsConnected() {
    return (await getSwitches()).signal === 'online' && network.getIsConnected();
  }

  function subscribe(listener) {
    const notifyListener = () => getIsConnected().then(listener);
    const stopNetworkEvents = network.subscribe(notifyListener);
    const stopSwitchEvents = switchStore.subscribe(({ signal }, previous) => {
      if (signal !== previous.signal) notifyListener();
    });
    return () => {
      stopNetworkEvents();
      stopSwitchEvents();
    };
  }

  return { getIsConnected, subscribe };
}

/** Returns `services` with its HTTP adapter, sockets and network state under the switches. */
export function applySwitches(services, switchStore) {
  const hydration = switchStore.persist.rehydrate();
  const adapterByApi = { server: getAdapter(services.httpAdapter), memory: createFakeApiAdapter() };

  async function getSwitches() {
    await hydration;
    return switchStore.getState();
  }

  return {
    ...services,
    httpAdapter: wrapAdapter(adapterByApi, getSwitches),
    network: wrapNetwork(services.network, switchStore, getSwitches),
    // The server would end an in-memory session, so that API gets a socket that never opens.
    openSocket: (url) =>
      switchStore.getState().api === 'server' ? services.openSocket(url) : { close() {} },
  };
}
