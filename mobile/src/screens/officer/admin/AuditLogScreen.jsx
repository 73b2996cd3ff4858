import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ItemList } from '../../../components/ItemList';
import { ScreenFrame } from '../../../components/Screen';
import { SearchBox } from '../../../components/SearchBox';
import { Touchable } from '../../../components/Touchable';
import { listAuditSentences } from '../../../domain/admin/auditSentences';
import { useAuditLog } from '../../../hooks/useAdminReads';
import { useTimeText } from '../../../hooks/useTimeText';
import { useTheme } from '../../../theme';
import { EmptyList } from '../components/EmptyList';
import { StaleDataBanner } from '../components/StaleDataBanner';

/** By the first word of the action. The remaining actions concern accounts. */
const SUBJECT_ICONS = {
  licence: 'ribbon-outline',
  symbols: 'pricetags-outline',
  association: 'link-outline',
  vessel: 'boat-outline',
  quota: 'scale-outline',
  receiver: 'storefront-outline',
  tep: 'images-outline',
};
const ACTION_TONES = {
  licence_suspended: 'danger',
  user_deactivated: 'danger',
  licence_reinstated: 'success',
  user_reactivated: 'success',
  quota_adjusted: 'warning',
};

function AuditEntryRow({ entry, onPress }) {
  const { t } = useTranslation();
  const { formatFullTime } = useTimeText();
  const { isCompact } = useTheme();
  const Container = onPress ? Touchable : View;
  const sentences = listAuditSentences(entry).map(({ key, values }) =>
    t([key, 'admin.auditLog.otherAction'], { replace: values }),
  );
  return (
    <Container accessible onPress={onPress} style={styles.row}>
      {!isCompact && (
        <IconTile
          icon={SUBJECT_ICONS[entry.action.split('_')[0]] ?? 'person-outline'}
          tone={ACTION_TONES[entry.action]}
        />
      )}
      <View style={styles.text}>
        <AppText variant="secondary">{sentences.join(' ')}</AppText>
        {entry.reason && (
          <AppText variant="note">{t('admin.reasonGiven', { reason: entry.reason })}</AppText>
        )}
        <AppText variant="caption" color="textMuted">
          {formatFullTime(entry.at)}
        </AppText>
      </View>
      {onPress && <Icon name="chevron-forward" style={styles.chevron} />}
    </Container>
  );
}

/** With the params `licenceId` and `number`, it is the history of that licence. */
export function AuditLogScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { licenceId, number } = route.params ?? {};
  const [search, setSearch] = useState('');
  const { query, items } = useAuditLog(search, licenceId);

  function renderEntry(entry) {
    const openLicence = () => navigation.push('LicenceDetail', { licenceId: entry.licenceId });
    const isLinked = entry.licenceId && !licenceId;
    return <AuditEntryRow entry={entry} onPress={isLinked ? openLicence : undefined} />;
  }

  return (
    <ScreenFrame
      title={
        licenceId ? t('admin.auditLog.historyOf', { number }) : t('admin.links.AuditLog.title')
      }
    >
      <ItemList
        query={query}
        items={items}
        header={
          <>
            <SearchBox label={t('admin.auditLog.search')} value={search} onChangeText={setSearch} />
            <StaleDataBanner query={query} />
          </>
        }
        renderItem={renderEntry}
        empty={
          <EmptyList icon="reader-outline" textKey="admin.auditLog" isFiltered={search !== ''} />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  text: { flex: 1, gap: 4 },
  chevron: { alignSelf: 'center' },
});
