import { useTranslation } from 'react-i18next';
import { usePerson } from '../../../hooks/usePeople';
import { RegisterFrame } from '../components/RegisterFrame';
import { DetailPane, SplitView, useSplitView } from '../components/SplitView';
import { PeopleList } from './PeopleList';
import { PersonDetails } from './PersonDetails';

function PersonPane({ userId }) {
  const query = usePerson(userId);
  return <DetailPane query={query}>{(person) => <PersonDetails person={person} />}</DetailPane>;
}

export function PeopleScreen({ navigation }) {
  const { t } = useTranslation();
  const { openId, openItem } = useSplitView((userId) => navigation.navigate('Person', { userId }));
  return (
    <RegisterFrame
      title={t('people.title')}
      addButtonProps={{
        icon: 'person-add-outline',
        label: t('people.add.title'),
        onPress: () => navigation.navigate('AddPerson'),
      }}
    >
      <SplitView
        detail={openId && <PersonPane key={openId} userId={openId} />}
        placeholder={{
          icon: 'person-outline',
          title: t('people.pane.title'),
          hint: t('people.pane.hint'),
        }}
      >
        <PeopleList openId={openId} onOpen={openItem} />
      </SplitView>
    </RegisterFrame>
  );
}
