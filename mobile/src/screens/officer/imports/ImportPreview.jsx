import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { CountTile, CountTileRow } from '../../../components/CountTile';
import { EmptyState } from '../../../components/EmptyState';
import { ItemList } from '../../../components/ItemList';
import { ListRow, RowCard } from '../../../components/ListRow';

const GROUP_TONES = { errors: 'danger', changed: 'warning', added: 'success' };

function ErrorRow({ error }) {
  const { t } = useTranslation();
  const { row, column, value, message } = error;
  return (
    <ListRow
      title={t(column ? 'imports.cell' : 'imports.row', { row, column })}
      subtitle={value ? t('imports.valueError', { value, message }) : message}
    />
  );
}

function ChangeRow({ change }) {
  const { t } = useTranslation();
  return <ListRow title={t('imports.changeTitle', change)} subtitle={change.description} />;
}

function SummaryBanner({ report }) {
  const { t } = useTranslation();
  const { errors, changes, invitationCount } = report;
  if (errors.length > 0) {
    return (
      <Banner tone="danger" title={t('imports.hasErrors')} text={t('imports.hasErrorsHint')} />
    );
  }
  if (changes.length === 0) return <Banner tone="success" text={t('imports.upToDate')} />;
  return (
    <Banner
      title={t('imports.ready')}
      text={invitationCount > 0 ? t('imports.willInvite', { count: invitationCount }) : undefined}
    />
  );
}

/** What importing the file would do. The tiles choose which rows are listed. */
export function ImportPreview({ fileName, report }) {
  const { t } = useTranslation();
  const groups = {
    errors: report.errors,
    changed: report.changes.filter((change) => !change.isNew),
    added: report.changes.filter((change) => change.isNew),
  };
  const groupNames = Object.keys(groups);
  const [groupName, setGroupName] = useState(groupNames.find((name) => groups[name].length > 0));
  const { unchangedCount, ignoredColumns } = report;

  return (
    <ItemList
      items={groups[groupName] ?? []}
      keyExtractor={(_item, index) => `${groupName}-${index}`}
      renderItem={(item) =>
        groupName === 'errors' ? <ErrorRow error={item} /> : <ChangeRow change={item} />
      }
      empty={
        groupName && (
          <EmptyState icon="list-outline" tone="neutral" title={t('imports.emptyGroup')} />
        )
      }
      header={
        <>
          <RowCard>
            <ListRow
              icon="document-text-outline"
              title={fileName}
              subtitle={unchangedCount > 0 && t('imports.unchanged', { count: unchangedCount })}
            />
          </RowCard>
          <SummaryBanner report={report} />
          {ignoredColumns.length > 0 && (
            <Banner
              tone="warning"
              text={t('imports.ignored', {
                count: ignoredColumns.length,
                names: ignoredColumns.join(', '),
              })}
            />
          )}
          <CountTileRow>
            {groupNames.map((name) => (
              <CountTile
                key={name}
                tone={groups[name].length > 0 ? GROUP_TONES[name] : 'neutral'}
                count={groups[name].length}
                label={t(`imports.groups.${name}`)}
                isSelected={name === groupName}
                onPress={() => setGroupName(name)}
              />
            ))}
          </CountTileRow>
        </>
      }
    />
  );
}
