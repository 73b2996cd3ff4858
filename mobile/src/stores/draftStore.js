import { createStore } from 'zustand';

/**
 * @typedef {object} Draft
 * @property {string} id The id that the submission will have.
 * @property {string} formKey Identifies the form, which has at most one draft.
 * @property {string} title
 * @property {string | null} operationId
 * @property {string} routeName With `params`, reopens the form.
 * @property {object} params
 * @property {object} values
 * @property {string[]} changedNames The values that differ from those the form opened with.
 * @property {string} updatedAt
 */

/** Loads the drafts of `userId`. */
export async function openDraftStore(records, userId) {
  const keyPrefix = `drafts/${userId}/`;
  const storedDrafts = await records.readAll(keyPrefix);

  return createStore((set, get) => {
    const listOtherDrafts = (id) => get().drafts.filter((draft) => draft.id !== id);

    return {
      drafts: storedDrafts,

      async saveDraft(draft) {
        await records.write({ [keyPrefix + draft.id]: draft });
        set({ drafts: [draft, ...listOtherDrafts(draft.id)] });
      },

      async deleteDraft(id) {
        await records.remove([keyPrefix + id]);
        set({ drafts: listOtherDrafts(id) });
      },
    };
  });
}
