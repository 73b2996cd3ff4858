import { QuotaHistoryScreen } from './QuotaHistoryScreen';
import { QuotaScreen } from './QuotaScreen';

export const quotaScreens = { Quota: QuotaScreen, QuotaHistory: QuotaHistoryScreen };
