import { useMemo } from 'react';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../domain/time';
import { useApiMutation, useApiQuery } from './useApi';
import { useServices, useUserScope } from './useRuntime';

export const MAX_PHOTO_MEGABYTES = 10;
const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
const UPLOAD_TIMEOUT_MS = 2 * MS_PER_MINUTE;

export class PhotoTooLargeError extends Error {}

/** `findPhotoPath` returns the API path of a species' photo, or null if it has none. */
export function useTepPhotos() {
  const query = useApiQuery({
    topic: 'reference',
    path: '/tep/species',
    isPersisted: true,
    staleTime: MS_PER_HOUR,
  });
  const findPhotoPath = (caabCode) =>
    query.data?.items.find(({ id }) => id === caabCode)?.imageUrl ?? null;
  return { query, findPhotoPath };
}

/** Returns the expo-image source of the species' photo, or null if it has none. */
export function useTepPhotoSource(caabCode) {
  const { api, token } = useUserScope();
  const path = useTepPhotos().findPhotoPath(caabCode);
  return useMemo(
    () => path && { uri: api.getUri({ url: path }), headers: { Authorization: `Bearer ${token}` } },
    [api, token, path],
  );
}

/** A mutation whose variable is `upload`, which opens the photo picker first, or `remove`. */
export function useTepPhotoChange(caabCode) {
  const { files } = useServices();
  const path = `/officer/tep/species/${caabCode}/photo`;

  async function uploadPhoto(api) {
    const photo = await files.pickImage();
    if (!photo) return null;
    if (photo.size > MAX_PHOTO_BYTES) {
      throw new PhotoTooLargeError(`photo.size ${photo.size} is above ${MAX_PHOTO_BYTES} bytes`);
    }
    const body = new FormData();
    body.append('file', photo.upload);
    return api.postForm(path, body, { timeout: UPLOAD_TIMEOUT_MS });
  }

  return useApiMutation({
    send: (api, action) => (action === 'upload' ? uploadPhoto(api) : api.delete(path)),
    topics: ['reference'],
  });
}
