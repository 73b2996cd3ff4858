import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { Screen } from '../../../components/Screen';
import { usePerson } from '../../../hooks/usePeople';
import { StaleDataBanner } from '../components/StaleDataBanner';
import { PersonDetails } from './PersonDetails';

export function PersonScreen({ route }) {
  const { t } = useTranslation();
  const query = usePerson(route.params.userId);
  return (
    <Screen title={t('people.person')} onRefresh={query.refetch}>
      <StaleDataBanner query={query} />
      <QueryBoundary query={query}>{(person) => <PersonDetails person={person} />}</QueryBoundary>
    </Screen>
  );
}
