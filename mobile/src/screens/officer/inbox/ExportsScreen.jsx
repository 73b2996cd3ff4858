import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SwitchRow } from '../../../components/SwitchRow';
import { EMPTY_FILTERS, toInboxParams } from '../../../domain/inbox';
import { useExport } from '../../../hooks/useExport';
import { FilterBar } from './FilterBar';

/** `name` is that of `useExport`. `children` set its `params`. */
function ExportCard({ name, icon, params, children }) {
  const { t } = useTranslation();
  const download = useExport(name);
  return (
    <Card style={styles.card}>
      <ListRow
        icon={icon}
        title={t(`inbox.exports.${name}.title`)}
        subtitle={t(`inbox.exports.${name}.hint`)}
      />
      {children}
      {download.isError && <Banner tone="danger" text={t('inbox.exports.failed')} />}
      <Button
        icon="download-outline"
        label={t(`inbox.exports.${name}.submit`)}
        isLoading={download.isPending}
        onPress={() => download.mutate(params)}
      />
    </Card>
  );
}

/** Opened from the inbox, it starts with the inbox's `filters` and `searchText`. */
export function ExportsScreen({ route }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(route.params?.filters ?? EMPTY_FILTERS);
  const [searchText, setSearchText] = useState(route.params?.searchText ?? '');
  const [hasAllSeasons, setHasAllSeasons] = useState(false);
  return (
    <Screen title={t('inbox.exports.title')}>
      <ExportCard
        name="submissions"
        icon="file-tray-full-outline"
        params={toInboxParams(filters, searchText)}
      >
        <FilterBar
          filters={filters}
          onChangeFilters={setFilters}
          searchText={searchText}
          onChangeSearchText={setSearchText}
        />
      </ExportCard>
      <ExportCard
        name="quota-balances"
        icon="pie-chart-outline"
        params={{ allSeasons: hasAllSeasons }}
      >
        <SwitchRow
          label={t('inbox.exports.allSeasons')}
          hint={t('inbox.exports.allSeasonsHint')}
          value={hasAllSeasons}
          onValueChange={setHasAllSeasons}
        />
      </ExportCard>
      <Banner text={t('inbox.exports.note')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 4 } });
