import { AmendingNoticeScreen } from './AmendingNoticeScreen';
import { QuotaNoticeScreen } from './QuotaNoticeScreen';

export const noticeScreens = {
  QuotaNotice: QuotaNoticeScreen,
  AmendingNotice: AmendingNoticeScreen,
};
