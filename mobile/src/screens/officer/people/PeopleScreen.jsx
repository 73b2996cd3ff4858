import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { ScreenFrame } from '../../../components/Screen';
import { usePerson } from '../../../hooks/usePeople';
import { createThemedStyles, useTheme } from '../../../theme';
import { PeopleList } from './PeopleList';
import { PersonDetails } from './PersonDetails';

function SelectedPerson({ userId }) {
  const query = usePerson(userId);
  return (
    <QueryBoundary query={query}>{(person) => <PersonDetails person={person} />}</QueryBoundary>
  );
}

function ListWithDetails() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selectedId, setSelectedId] = useState(null);
  return (
    <View style={styles.panes}>
      <View style={styles.listPane}>
        <PeopleList selectedId={selectedId} onSelect={setSelectedId} />
      </View>
      <View style={styles.detailPane}>
        <ScrollView
          key={selectedId}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.details}
        >
          {selectedId ? (
            <SelectedPerson userId={selectedId} />
          ) : (
            <EmptyState
              icon="person-outline"
              title={t('people.noSelection.title')}
              hint={t('people.noSelection.hint')}
            />
          )}
        </ScrollView>
      </View>
    </View>
  );
}

export function PeopleScreen({ navigation }) {
  const { t } = useTranslation();
  const { isTablet } = useTheme();
  return (
    <ScreenFrame
      title={t('people.title')}
      footer={
        <Button
          icon="person-add-outline"
          label={t('people.add.title')}
          onPress={() => navigation.navigate('AddPerson')}
        />
      }
    >
      {isTablet ? (
        <ListWithDetails />
      ) : (
        <PeopleList onSelect={(userId) => navigation.navigate('Person', { userId })} />
      )}
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { flex: 4, borderRightWidth: 1, borderRightColor: colors.divider },
  detailPane: { flex: 5 },
  details: { gap: 12, padding: 16 },
}));
