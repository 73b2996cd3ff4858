import { createStore } from 'zustand';
import { openUserScope } from './userScope';

const STORAGE_KEY = 'session';
export const AUTHORITIES_QUERY_KEY = ['authorities', '/me/authorities', {}];

export function createSessionStore(dependencies) {
  const { services, records, reminders, reportError } = dependencies;

  return createStore((set, get) => {
    function openScope(user, token) {
      // A late 401 to an earlier session's request must not end the current session.
      const onUnauthorized = () => get().userScope?.token === token && endSession(user.email);
      return openUserScope(dependencies, { user, token, onUnauthorized });
    }

    /** The outbox, drafts and cached reads stay in storage for the user's return. */
    async function endSession(expiredEmail) {
      get().userScope.close();
      set({ userScope: null, expiredEmail });
      await Promise.all([services.secureStore.removeToken(), records.remove([STORAGE_KEY])]).catch(
        reportError,
      );
    }

    return {
      /** Null while signed out. */
      userScope: null,
      /** False for a fisher who has not been eligible since signing in. */
      hasEnteredApp: false,
      /** The address of the user whose session the server ended, if any. */
      expiredEmail: null,

      async restore() {
        const session = await records.read(STORAGE_KEY);
        const token = session && (await services.secureStore.readToken());
        if (!token) return;
        const userScope = await openScope(session.user, token);
        userScope.sender.restart();
        set({ userScope, hasEnteredApp: session.hasEnteredApp });
      },

      /** @param {import('../services/api/schema').components['schemas']['LoginReply']} reply */
      async startSession({ token, user, ...authorities }) {
        const hasEnteredApp = authorities.eligible;
        await records.write({ [STORAGE_KEY]: { user, hasEnteredApp } });
        await services.secureStore.writeToken(token);
        const userScope = await openScope(user, token);
        userScope.queryClient.setQueryData(AUTHORITIES_QUERY_KEY, authorities);
        userScope.sender.restart();
        set({ userScope, hasEnteredApp, expiredEmail: null });
      },

      enterApp() {
        set({ hasEnteredApp: true });
        const session = { user: get().userScope.user, hasEnteredApp: true };
        return records.write({ [STORAGE_KEY]: session }).catch(reportError);
      },

      async logOut() {
        // Signing out must work with no signal; the server then lets the unused session expire.
        get()
          .userScope.api.post('/auth/logout')
          .catch(() => {});
        await endSession(null);
        await reminders.cancelAll();
      },
    };
  });
}
