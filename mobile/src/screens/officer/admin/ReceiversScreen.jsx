import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ItemList } from '../../../components/ItemList';
import { ListRow } from '../../../components/ListRow';
import { ScreenFrame } from '../../../components/Screen';
import { SearchBox } from '../../../components/SearchBox';
import { StatusPill } from '../../../components/StatusPill';
import { useReceiverSearch } from '../../../hooks/useAdminReads';
import { useTheme } from '../../../theme';
import { EmptyList } from '../components/EmptyList';
import { StaleDataBanner } from '../components/StaleDataBanner';
import { ReceiverSheet } from './forms/ReceiverSheet';

function ReceiverRow({ receiver, onPress }) {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  return (
    <ListRow
      icon={isCompact ? undefined : 'storefront-outline'}
      tone={receiver.isActive ? 'info' : 'neutral'}
      title={receiver.name}
      subtitle={`${receiver.buyerNumber} · ${receiver.email}`}
      onPress={onPress}
    >
      {!receiver.isActive && (
        <StatusPill tone="neutral" icon="ban-outline" label={t('admin.receivers.inactive')} />
      )}
    </ListRow>
  );
}

export function ReceiversScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [sheetProps, setSheetProps] = useState(null);
  const { query, items } = useReceiverSearch(search);
  return (
    <ScreenFrame
      title={t('admin.links.Receivers.title')}
      footer={
        <Button icon="add" label={t('admin.receivers.add')} onPress={() => setSheetProps({})} />
      }
    >
      <ItemList
        query={query}
        items={items}
        keyExtractor={(receiver) => receiver.buyerNumber}
        header={
          <>
            <SearchBox
              label={t('admin.receivers.search')}
              value={search}
              onChangeText={setSearch}
            />
            <StaleDataBanner query={query} />
          </>
        }
        renderItem={(receiver) => (
          <ReceiverRow receiver={receiver} onPress={() => setSheetProps({ receiver })} />
        )}
        empty={
          <EmptyList
            icon="storefront-outline"
            textKey="admin.receivers"
            isFiltered={search !== ''}
          />
        }
      />
      {sheetProps && <ReceiverSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </ScreenFrame>
  );
}
