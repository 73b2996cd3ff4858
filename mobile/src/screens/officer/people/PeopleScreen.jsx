import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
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
  const insets = useSafeAreaInsets();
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
          contentContainerStyle={[styles.details, { paddingBottom: insets.bottom + 16 }]}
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
      trailing={
        <IconButton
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
