import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { StatusPill } from '../../components/StatusPill';
import { usePermission } from '../../hooks/usePermission';

const STATE_APPEARANCES = {
  granted: { tone: 'success', icon: 'checkmark-circle-outline' },
  undetermined: { tone: 'neutral', icon: 'help-circle-outline' },
  denied: { tone: 'warning', icon: 'close-circle-outline' },
  blocked: { tone: 'warning', icon: 'close-circle-outline' },
};

/** `serviceName` is `location` or `notifications`. */
export function PermissionRow({ serviceName, icon }) {
  const { t } = useTranslation();
  const { state, requestPermission } = usePermission(serviceName);
  const title = t(`settings.permissions.${serviceName}.title`);
  const actionLabel = t(`settings.permissions.${state === 'blocked' ? 'openSettings' : 'allow'}`);
  return (
    <ListRow icon={icon} title={title} subtitle={t(`settings.permissions.${serviceName}.hint`)}>
      {state && (
        <StatusPill
          {...STATE_APPEARANCES[state]}
          label={t(`settings.permissions.states.${state}`)}
        />
      )}
      {state && state !== 'granted' && (
        <Chip
          label={actionLabel}
          aria-label={`${actionLabel}: ${title}`}
          onPress={requestPermission}
        />
      )}
    </ListRow>
  );
}
