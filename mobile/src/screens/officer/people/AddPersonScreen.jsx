import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { RequestFormScreen } from '../../../components/form/RequestForm';
import { useAddPersonForm } from '../../../hooks/usePeople';
import { PersonFields } from './PersonFields';
import { ROLE_ICONS } from './PersonSummary';

function RoleField() {
  const { t } = useTranslation();
  const role = useWatch({ name: 'role' });
  return (
    <ChoiceField
      name="role"
      label={t('people.role')}
      hint={t(`people.add.roleHints.${role}`)}
      options={Object.entries(ROLE_ICONS).map(([value, icon]) => ({
        value,
        icon,
        label: t(`people.roles.${value}`),
      }))}
    />
  );
}

export function AddPersonScreen({ navigation }) {
  const { t } = useTranslation();
  const requestForm = useAddPersonForm({
    onAdded: (person) => navigation.replace('Person', { userId: person.id }),
  });

  return (
    <RequestFormScreen
      title={t('people.add.title')}
      requestForm={requestForm}
      submitLabel={t('people.add.submit')}
    >
      <RoleField />
      <PersonFields requestForm={requestForm} emailHint={t('people.add.emailHint')} />
    </RequestFormScreen>
  );
}
