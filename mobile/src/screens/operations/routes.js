import { PreTripNoticeScreen } from './PreTripNoticeScreen';

export const operationScreens = { PreTripNotice: PreTripNoticeScreen };
