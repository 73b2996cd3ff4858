import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ListRow, RowCard } from '../../../components/ListRow';
import { toBrisbaneDate } from '../../../domain/time';
import { useErrorText } from '../../../hooks/useApi';
import { usePersonAction } from '../../../hooks/usePeople';
import { useUserScope } from '../../../hooks/useRuntime';
import { useTimeText } from '../../../hooks/useTimeText';
import { EditPersonSheet } from './EditPersonSheet';

const ACTIONS = {
  'resend-invitation': { icon: 'paper-plane-outline', tone: 'info', variant: 'primary' },
  'sign-out': { icon: 'phone-portrait-outline', tone: 'warning', variant: 'danger' },
  deactivate: { icon: 'ban-outline', tone: 'danger', variant: 'danger' },
  reactivate: { icon: 'refresh-outline', tone: 'success', variant: 'primary' },
};

const ACTIONS_BY_STATUS = {
  invited: ['resend-invitation', 'deactivate'],
  active: ['sign-out', 'deactivate'],
  deactivated: ['reactivate'],
};

function ActionSheet({ person, action, onDone, onClose }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { user } = useUserScope();
  const mutation = usePersonAction(person.id, { onSuccess: onDone });
  const key = `people.actions.${action}`;
  return (
    <ConfirmSheet
      title={t(`${key}.question`, { name: person.displayName })}
      message={t(`${key}.effect`, { email: person.email })}
      confirmLabel={t(`${key}.confirm`)}
      confirmVariant={ACTIONS[action].variant}
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate(action)}
      onClose={onClose}
    >
      {person.id === user.id && <Banner tone="warning" text={t('people.ownAccount')} />}
      {mutation.isError && <Banner tone="danger" text={getErrorText(mutation.error)} />}
    </ConfirmSheet>
  );
}

export function AccountActions({ person }) {
  const { t } = useTranslation();
  const { formatDay } = useTimeText();
  const [isEditing, setIsEditing] = useState(false);
  const [openAction, setOpenAction] = useState(null);
  const [completedAction, setCompletedAction] = useState(null);

  function describeAction(action) {
    if (action !== 'sign-out') return t(`people.actions.${action}.hint`);
    const [latestSession] = person.sessions;
    if (!latestSession) return t('people.noSessions');
    const day = formatDay(toBrisbaneDate(latestSession.lastUsedAt), { isMidSentence: true });
    return t('people.sessions', { count: person.sessions.length, day });
  }

  function completeAction() {
    setCompletedAction(openAction);
    setOpenAction(null);
  }

  return (
    <>
      {completedAction && (
        <Banner tone="success" text={t(`people.actions.${completedAction}.done`)} />
      )}
      <RowCard>
        <ListRow
          icon="create-outline"
          title={t('people.edit.title')}
          onPress={() => setIsEditing(true)}
        />
        {ACTIONS_BY_STATUS[person.status].map((action) => (
          <ListRow
            key={action}
            icon={ACTIONS[action].icon}
            tone={ACTIONS[action].tone}
            title={t(`people.actions.${action}.title`)}
            subtitle={describeAction(action)}
            onPress={() => setOpenAction(action)}
          />
        ))}
      </RowCard>
      {isEditing && <EditPersonSheet person={person} onClose={() => setIsEditing(false)} />}
      {openAction && (
        <ActionSheet
          person={person}
          action={openAction}
          onDone={completeAction}
          onClose={() => setOpenAction(null)}
        />
      )}
    </>
  );
}
