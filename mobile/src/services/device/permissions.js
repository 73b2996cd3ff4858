/** @returns {'granted' | 'undetermined' | 'denied' | 'blocked'} `blocked` cannot be asked again. */
export function toPermissionState({ status, canAskAgain }) {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
