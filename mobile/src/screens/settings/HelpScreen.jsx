import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { RowCard } from '../../components/ListRow';
import { PhoneFisheriesButton } from '../../components/PhoneFisheriesButton';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { SectionTitle } from '../../components/SectionTitle';
import { matchesSearch } from '../../domain/search';
import { useUserScope } from '../../hooks/useRuntime';
import { HelpTopic } from './HelpTopic';

const MAX_OPENED_MATCH_COUNT = 3;

function filterSections(sections, searchText) {
  return sections
    .map(({ title, topics }) => ({
      title,
      topics: topics.filter(({ question, answer }) =>
        matchesSearch(searchText, [title, question, answer]),
      ),
    }))
    .filter(({ topics }) => topics.length > 0);
}

export function HelpScreen() {
  const { t } = useTranslation();
  const { role } = useUserScope().user;
  const [searchText, setSearchText] = useState('');
  const sections = filterSections(t(`help.sections.${role}`, { returnObjects: true }), searchText);
  const hasFewMatches = sections.flatMap(({ topics }) => topics).length <= MAX_OPENED_MATCH_COUNT;
  return (
    <Screen title={t('navigation.Help')}>
      <SearchBox label={t('help.search')} value={searchText} onChangeText={setSearchText} />
      {sections.map(({ title, topics }) => (
        <Fragment key={title}>
          <SectionTitle>{title}</SectionTitle>
          <RowCard>
            {topics.map((topic) => (
              <HelpTopic key={topic.question} {...topic} isOpenByDefault={hasFewMatches} />
            ))}
          </RowCard>
        </Fragment>
      ))}
      {sections.length === 0 && (
        <EmptyState
          icon="search-outline"
          title={t('help.noMatches.title')}
          hint={t('help.noMatches.hint')}
        />
      )}
      {role === 'fisher' && <PhoneFisheriesButton />}
    </Screen>
  );
}
