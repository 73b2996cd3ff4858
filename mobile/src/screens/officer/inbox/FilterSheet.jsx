import { yupResolver } from '@hookform/resolvers/yup';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { SelectField } from '../../../components/form/SelectField';
import { Sheet } from '../../../components/Sheet';
import { filtersSchema } from '../../../domain/inbox';
import { addCalendarDays, toBrisbaneDate } from '../../../domain/time';
import { useFilterOptions } from './useFilterOptions';

export function FilterSheet({ filters, onApply, onClose }) {
  const { t } = useTranslation();
  const options = useFilterOptions();
  const form = useForm({ defaultValues: filters, resolver: yupResolver(filtersSchema) });
  const applyFilters = form.handleSubmit((values) => {
    onApply(values);
    onClose();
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
    <FormProvider {...form}>
      <Sheet title={t('inbox.filters.title')} onClose={onClose}>
        <SelectField {...getFieldProps('state')} icon="eye-outline" options={options.state} />
        <SelectField
          {...getFieldProps('kind')}
          icon="document-text-outline"
          options={options.kind}
        />
        <SelectField {...getFieldProps('flag')} icon="flag-outline" options={options.flag} />
        <SelectField {...getFieldProps('fishery')} icon="fish-outline" options={options.fishery} />
        <DateTimeField {...getFieldProps('receivedFrom')} mode="date" quickChoices={fromChoices} />
        <DateTimeField {...getFieldProps('receivedTo')} mode="date" />
        <Button label={t('inbox.filters.apply')} onPress={applyFilters} />
      </Sheet>
    </FormProvider>
  );
}
