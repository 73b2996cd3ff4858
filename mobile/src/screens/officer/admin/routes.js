import { AuditLogScreen } from './AuditLogScreen';
import { IssueLicenceScreen } from './IssueLicenceScreen';
import { LicenceDetailScreen } from './licence/LicenceDetailScreen';
import { LicencesScreen } from './LicencesScreen';
import { ReceiversScreen } from './ReceiversScreen';

export const adminScreens = {
  Licences: LicencesScreen,
  LicenceDetail: LicenceDetailScreen,
  IssueLicence: IssueLicenceScreen,
  Receivers: ReceiversScreen,
  AuditLog: AuditLogScreen,
};
