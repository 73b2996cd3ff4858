import memoizeOne from 'memoize-one';
import bundledReference from '../config/bundledReference.json';
import { indexReference } from '../domain/reference';
import { MS_PER_HOUR } from '../domain/time';
import { useApiQuery } from './useApi';

const getIndexedReference = memoizeOne(indexReference);

/** Returns the server's reference data, or the bundled copy, which has no `contactPhone`. */
export function useReference() {
  const { data } = useApiQuery({
    topic: 'reference',
    path: '/reference',
    isPersisted: true,
    staleTime: MS_PER_HOUR,
  });
  return getIndexedReference(data ?? bundledReference);
}
