import { MS_PER_SECOND } from '../../domain/time';

const MIN_RECONNECT_DELAY_MS = MS_PER_SECOND;
const MAX_RECONNECT_DELAY_MS = 60 * MS_PER_SECOND;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * Keeps a WebSocket to the API open until the returned function is called.
 * `onConnected` runs after each connection, as changes before it were missed.
 */
export function subscribeToLiveUpdates({
  services,
  token,
  onConnected,
  onDisconnected,
  onTopics,
  onUnauthorized,
}) {
  let socket;
  let reconnectTimer;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function connect() {
    socket = services.openSocket(`${services.apiUrl.replace(/^http/, 'ws')}/live`);
    // The token goes in a message, because proxies log URLs.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      const { topics } = JSON.parse(data);
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      if (topics.length === 0) onConnected();
      else onTopics(topics);
    };
    socket.onclose = ({ code }) => {
      onDisconnected();
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        onUnauthorized();
        return;
      }
      // The jitter spreads out the phones that reconnect after a server restart.
      reconnectTimer = setTimeout(connect, reconnectDelayMs * (1 + Math.random()));
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    onDisconnected();
  };
}
