export function TrackerSync() {
  return null;
}
