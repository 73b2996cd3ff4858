import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ItemList } from '../../components/ItemList';
import { ListRow } from '../../components/ListRow';
import { ScreenFrame } from '../../components/Screen';
import { formatCalendarDate, toMs } from '../../domain/time';
import { useOperations } from '../../hooks/useOperations';
import { useDrafts } from '../../hooks/useRuntime';
import { useTimeText } from '../../hooks/useTimeText';
import { useTheme } from '../../theme';

function DraftRow({ draft, onResume, onDelete }) {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const { formatAge } = useTimeText();
  const operation = useOperations().operations.find(({ id }) => id === draft.operationId);
  // A trip can have a draft for each day of its log.
  const logDate = draft.routeName === 'EffortDay' && formatCalendarDate(draft.values.date);
  const title = [draft.title, logDate].filter(Boolean).join(' · ');
  const editedText = t('trips.drafts.edited', { age: formatAge(draft.updatedAt) });
  return (
    <View style={styles.row}>
      <View style={styles.resumeButton}>
        <ListRow
          icon={isCompact ? undefined : 'create-outline'}
          title={title}
          subtitle={[operation?.vesselName, editedText].filter(Boolean).join(' · ')}
          onPress={onResume}
        />
      </View>
      <IconButton
        icon="trash-outline"
        size={22}
        color="danger"
        label={t('trips.drafts.deleteNamed', { title })}
        onPress={onDelete}
        style={styles.deleteButton}
      />
    </View>
  );
}

function DeleteDraftSheet({ draft, onClose }) {
  const { t } = useTranslation();
  const { deleteDraft } = useDrafts();
  const deletion = useMutation({ mutationFn: () => deleteDraft(draft.id), onSuccess: onClose });
  return (
    <ConfirmSheet
      title={t('trips.drafts.confirmTitle')}
      message={t('trips.drafts.confirmMessage', { title: draft.title })}
      confirmLabel={t('trips.drafts.delete')}
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    >
      {deletion.isError && <Banner tone="danger" text={t('common.errors.unexpected')} />}
    </ConfirmSheet>
  );
}

export function DraftsScreen({ navigation }) {
  const { t } = useTranslation();
  const { drafts } = useDrafts();
  const [draftToDelete, setDraftToDelete] = useState(null);
  return (
    <ScreenFrame title={t('navigation.Drafts')}>
      <ItemList
        items={[...drafts].sort((first, second) => toMs(second.updatedAt) - toMs(first.updatedAt))}
        header={drafts.length > 0 && <Banner tone="warning" text={t('trips.drafts.notLodged')} />}
        renderItem={(draft) => (
          <DraftRow
            draft={draft}
            onResume={() => navigation.navigate(draft.routeName, draft.params)}
            onDelete={() => setDraftToDelete(draft)}
          />
        )}
        empty={
          <EmptyState
            icon="create-outline"
            title={t('trips.drafts.empty.title')}
            hint={t('trips.drafts.empty.hint')}
          />
        }
      />
      {draftToDelete && (
        <DeleteDraftSheet draft={draftToDelete} onClose={() => setDraftToDelete(null)} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  resumeButton: { flex: 1 },
  deleteButton: { marginRight: -12 },
});
