export function DisposalMailStates() {
  return null;
}
