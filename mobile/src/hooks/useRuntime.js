import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const RuntimeContext = createContext(null);
export const UserScopeContext = createContext(null);

export function useRuntime() {
  return use(RuntimeContext);
}

export function useServices() {
  return useRuntime().services;
}

/** Returns the signed-in user's `user`, `api`, stores and `sender`. */
export function useUserScope() {
  return use(UserScopeContext);
}

export function useSession(selector) {
  return useStore(useRuntime().sessionStore, selector);
}

/** Returns `{ settings, updateSettings }`. */
export function useSettings() {
  return useStore(useRuntime().settingsStore);
}

/** Returns `{ isConnected, isLive }`: whether there is a network, and a live update socket. */
export function useConnection() {
  return useStore(useRuntime().connectionStore);
}

/** Returns `{ drafts, deleteDraft }`. */
export function useDrafts() {
  return useStore(useUserScope().draftStore);
}

/** Returns every outbox item, oldest first, archived ones included. */
export function useOutboxItems() {
  return useStore(useUserScope().outboxStore, (state) => state.items);
}
