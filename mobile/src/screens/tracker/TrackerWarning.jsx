export function TrackerWarning() {
  return null;
}
