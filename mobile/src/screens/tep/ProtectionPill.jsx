import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../components/Chip';
import { StatusPill } from '../../components/StatusPill';
import { getThreatStatus } from '../../domain/tepSpecies';

const APPEARANCE_BY_STATUS = {
  'Critically endangered': { tone: 'danger', icon: 'alert-circle-outline' },
  Endangered: { tone: 'danger', icon: 'alert-circle-outline' },
  Vulnerable: { tone: 'warning', icon: 'warning-outline' },
};
const PROTECTED_APPEARANCE = { tone: 'info', icon: 'shield-checkmark-outline' };

export function ProtectionPill({ species }) {
  const { t } = useTranslation();
  const status = getThreatStatus(species);
  return (
    <ChipRow>
      <StatusPill
        {...(APPEARANCE_BY_STATUS[status] ?? PROTECTED_APPEARANCE)}
        label={status ?? t('tep.species.protected')}
      />
    </ChipRow>
  );
}
