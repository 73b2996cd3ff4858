import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { matchesSearch } from '../domain/search';
import { CONTROL_HEIGHT } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

const MAX_UNSEARCHED_OPTION_COUNT = 7;

function isNamedBy({ value, label }, text) {
  return [value, label].some((name) => name.toLowerCase() === text.toLowerCase());
}

function OptionRow({ option, hasSectionTitle, isSelected, onPress }) {
  return (
    <>
      {hasSectionTitle && (
        <AppText variant="label" color="info" role="heading" style={styles.sectionTitle}>
          {option.section}
        </AppText>
      )}
      <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.row}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{option.label}</AppText>
          {Boolean(option.hint) && (
            <AppText variant="secondary" color="textMuted">
              {option.hint}
            </AppText>
          )}
        </View>
        {isSelected && <Icon name="checkmark-circle" color="primary" size={24} />}
      </Touchable>
    </>
  );
}

/**
 * A list to choose one option from; searchable when it is long.
 * @param {object} props
 * @param {{ value: string, label: string, hint?: string, section?: string }[]} props.options
 * @param {(searchText: string) => object} [props.buildTypedOption] Offers the typed text too.
 */
export function PickerSheet({ title, options, value, buildTypedOption, onSelect, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const typedText = searchText.trim();
  const matches = options.filter((option) => matchesSearch(typedText, [option.label, option.hint]));
  const typedOption = typedText && buildTypedOption?.(typedText);
  const isTypedOptionNew =
    typedOption && !options.some((option) => isNamedBy(option, typedOption.value));
  const shownOptions = isTypedOptionNew ? [...matches, typedOption] : matches;

  const renderOption = ({ item, index }) => (
    <OptionRow
      key={item.value}
      option={item}
      hasSectionTitle={Boolean(item.section) && item.section !== shownOptions[index - 1]?.section}
      isSelected={item.value === value}
      onPress={() => {
        onSelect(item.value);
        onClose();
      }}
    />
  );

  if (options.length <= MAX_UNSEARCHED_OPTION_COUNT && !buildTypedOption) {
    return (
      <Sheet title={title} onClose={onClose}>
        <View>{options.map((item, index) => renderOption({ item, index }))}</View>
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <SearchBox
        label={t(buildTypedOption ? 'common.searchOrType' : 'common.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlashList
        data={shownOptions}
        keyExtractor={(option) => option.value}
        renderItem={renderOption}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<AppText color="textMuted">{t('common.noMatches')}</AppText>}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingTop: 12 },
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
  },
  text: { flex: 1 },
});
