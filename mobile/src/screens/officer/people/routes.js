import { AddPersonScreen } from './AddPersonScreen';
import { PeopleScreen } from './PeopleScreen';
import { PersonScreen } from './PersonScreen';

export const peopleScreens = {
  People: PeopleScreen,
  Person: PersonScreen,
  AddPerson: AddPersonScreen,
};
