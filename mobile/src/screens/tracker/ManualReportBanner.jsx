export function ManualReportBanner() {
  return null;
}
