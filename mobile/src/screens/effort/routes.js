import { CatchLogScreen } from './CatchLogScreen';
import { EffortDayScreen } from './EffortDayScreen';

export const effortScreens = { CatchLog: CatchLogScreen, EffortDay: EffortDayScreen };
