import { useReceivers } from '../../hooks/useReceivers';

/** Loads the register of buyers while there is signal, so that it is on the phone at landing. */
export function ReceiverSync() {
  useReceivers();
  return null;
}
