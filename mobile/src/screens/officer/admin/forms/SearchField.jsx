import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/AppText';
import { FormField } from '../../../../components/form/FormField';
import { PickerButton } from '../../../../components/InputFrame';
import { ListRow } from '../../../../components/ListRow';
import { QueryFallback } from '../../../../components/QueryBoundary';
import { SearchBox } from '../../../../components/SearchBox';
import { Sheet } from '../../../../components/Sheet';

function SearchSheet({ title, emptyText, useOptions, filters, onSelect, onClose }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const { query, options } = useOptions(search, filters);
  const emptyMessage = <AppText color="textMuted">{emptyText}</AppText>;
  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <SearchBox label={t('common.search')} value={search} onChangeText={setSearch} />
      <FlashList
        data={options}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => (
          <ListRow title={item.label} subtitle={item.hint} onPress={() => onSelect(item)} />
        )}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
        ListEmptyComponent={query.data ? emptyMessage : <QueryFallback query={query} />}
      />
    </Sheet>
  );
}

/**
 * One record from a list that the server searches. The form holds its id in `name`, and its text
 * in `name` + `Label`.
 * @param {(search: string, filters?: object) => { query: object, options: object[] }} props.useOptions
 */
export function SearchField({ name, label, icon, ...sheetProps }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);
  const { field: labelField } = useController({ name: `${name}Label` });

  function selectOption(option) {
    field.onChange(option.value);
    labelField.onChange(option.label);
    setIsOpen(false);
  }

  return (
    <FormField label={label} error={fieldState.error}>
      <PickerButton
        label={label}
        icon={icon}
        valueText={labelField.value}
        placeholder={t('fields.choose')}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SearchSheet
          title={label}
          onSelect={selectOption}
          onClose={() => setIsOpen(false)}
          {...sheetProps}
        />
      )}
    </FormField>
  );
}
