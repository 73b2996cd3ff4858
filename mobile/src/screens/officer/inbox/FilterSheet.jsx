import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { RequestFormSheet } from '../../../components/form/RequestForm';
import { SelectField } from '../../../components/form/SelectField';
import { filtersSchema } from '../../../domain/inbox';
import { addCalendarDays, toBrisbaneDate } from '../../../domain/time';
import { useRequestForm } from '../../../hooks/useRequestForm';
import { useFilterOptions } from './useFilterOptions';

export function FilterSheet({ filters, onApply, onClose }) {
  const { t } = useTranslation();
  const options = useFilterOptions();
  const requestForm = useRequestForm({
    schema: filtersSchema,
    initialValues: filters,
    async send(values) {
      onApply(values);
      onClose();
    },
  });
  const getFieldProps = (name) => ({ name, label: t(`inbox.filters.labels.${name}`) });
  const fromChoices = [
    { label: t('common.time.today'), getValue: toBrisbaneDate },
    {
      label: t('inbox.filters.lastWeek'),
      getValue: (nowMs) => addCalendarDays(toBrisbaneDate(nowMs), -6),
    },
  ];

  return (
    <RequestFormSheet
      title={t('inbox.filters.title')}
      requestForm={requestForm}
      submitLabel={t('inbox.filters.apply')}
      onClose={onClose}
    >
      <SelectField {...getFieldProps('state')} icon="eye-outline" options={options.state} />
      <SelectField {...getFieldProps('kind')} icon="document-text-outline" options={options.kind} />
      <SelectField {...getFieldProps('flag')} icon="flag-outline" options={options.flag} />
      <SelectField {...getFieldProps('fishery')} icon="fish-outline" options={options.fishery} />
      <DateTimeField {...getFieldProps('receivedFrom')} mode="date" quickChoices={fromChoices} />
      <DateTimeField {...getFieldProps('receivedTo')} mode="date" />
    </RequestFormSheet>
  );
}
