export function ReceiverSync() {
  return null;
}
