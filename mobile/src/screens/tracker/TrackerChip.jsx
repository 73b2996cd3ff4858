export function TrackerChip() {
  return null;
}
