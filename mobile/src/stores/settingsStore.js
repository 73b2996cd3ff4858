import { createStore } from 'zustand';

const STORAGE_KEY = 'settings';
const DEFAULT_SETTINGS = {
  /** @type {'system' | 'light' | 'dark'} */
  appearance: 'system',
  textScale: 1,
  areRemindersEnabled: true,
};

export function createSettingsStore(records, reportError) {
  return createStore((set, get) => ({
    settings: DEFAULT_SETTINGS,

    async restore() {
      set({ settings: { ...DEFAULT_SETTINGS, ...(await records.read(STORAGE_KEY)) } });
    },

    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      return records.write({ [STORAGE_KEY]: settings }).catch(reportError);
    },
  }));
}
