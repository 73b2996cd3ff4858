import { ManualReportScreen } from './ManualReportScreen';
import { TrackerScreen } from './TrackerScreen';

export const trackerScreens = { Tracker: TrackerScreen, ManualReport: ManualReportScreen };
