import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { RequestFormScreen } from '../../../components/form/RequestForm';
import { QueryFallback } from '../../../components/QueryBoundary';
import { Screen } from '../../../components/Screen';
import { licenceSchema } from '../../../domain/admin/forms';
import { suggestLicenceType } from '../../../domain/admin/licences';
import { useIssueLicence } from '../../../hooks/useAdminChanges';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { usePeople, usePerson } from '../../../hooks/usePeople';
import { useRequestForm } from '../../../hooks/useRequestForm';
import { CodeField, ExpiryField } from './forms/fields';
import { SearchField } from './forms/SearchField';
import { SymbolsField } from './forms/SymbolsField';

function useHolderOptions(search) {
  const { query, items } = usePeople({ search: useDebouncedValue(search), role: 'fisher' });
  const options = items.map((user) => ({
    value: user.id,
    label: user.displayName,
    hint: user.email,
  }));
  return { query, options };
}

function PrimaryLicenceFields() {
  return useWatch({ name: 'type' }) === 'primary' && <SymbolsField />;
}

function IssueLicenceForm({ holder, initialType }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const issueLicence = useIssueLicence();
  const requestForm = useRequestForm({
    schema: licenceSchema,
    initialValues: {
      holderUserId: holder?.id ?? '',
      holderUserIdLabel: holder?.displayName ?? '',
      type: initialType ?? suggestLicenceType(holder?.licences ?? []),
      number: '',
      expiry: '',
      symbols: [],
    },
    async send(values) {
      const licence = await issueLicence(values);
      navigation.replace('LicenceDetail', { licenceId: licence.id });
    },
  });
  const typeOptions = ['fisher', 'primary'].map((type) => ({
    value: type,
    label: t(`admin.types.${type}`),
  }));

  return (
    <RequestFormScreen
      title={t('admin.issue.title')}
      requestForm={requestForm}
      submitLabel={t('admin.issue.submit')}
    >
      <SearchField
        name="holderUserId"
        label={t('admin.issue.holder')}
        icon="person-outline"
        emptyText={t('admin.issue.noHolder')}
        useOptions={useHolderOptions}
      />
      <ChoiceField
        name="type"
        label={t('admin.issue.type')}
        hint={t('admin.issue.typeHint')}
        options={typeOptions}
      />
      <CodeField name="number" label={t('admin.issue.number')} />
      <ExpiryField />
      <PrimaryLicenceFields />
    </RequestFormScreen>
  );
}

function IssueToHolder({ holderUserId, initialType }) {
  const { t } = useTranslation();
  const query = usePerson(holderUserId);
  if (query.data) return <IssueLicenceForm holder={query.data} initialType={initialType} />;
  return (
    <Screen title={t('admin.issue.title')}>
      <QueryFallback query={query} />
    </Screen>
  );
}

/** The optional params `holderUserId` and `type` prefill the form. */
export function IssueLicenceScreen({ route }) {
  const { holderUserId, type } = route.params ?? {};
  if (holderUserId) return <IssueToHolder holderUserId={holderUserId} initialType={type} />;
  return <IssueLicenceForm initialType={type} />;
}
