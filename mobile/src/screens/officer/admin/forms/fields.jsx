import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../../components/form/DateTimeField';
import { TextField } from '../../../../components/form/TextField';
import { formatExpiry, listFinancialYearEnds } from '../../../../domain/admin/licences';
import { toBrisbaneDate } from '../../../../domain/time';
import { useRuntime } from '../../../../hooks/useRuntime';

/** A number or mark, which the server stores in upper case. */
export function CodeField(props) {
  return (
    <TextField autoCapitalize="characters" autoCorrect={false} autoComplete="off" {...props} />
  );
}

export function ReasonField() {
  const { t } = useTranslation();
  return (
    <TextField name="reason" label={t('admin.reason')} hint={t('admin.reasonHint')} multiline />
  );
}

export function WeightField(props) {
  const { t } = useTranslation();
  return <TextField isNumeric unit={t('fields.kg')} {...props} />;
}

/** Its quick choices follow `currentExpiry`, so that none of them shortens a licence. */
export function ExpiryField({ hint, currentExpiry = '' }) {
  const { t } = useTranslation();
  const today = toBrisbaneDate(useRuntime().clock.getNowMs());
  const startDate = currentExpiry > today ? currentExpiry : today;
  const quickChoices = listFinancialYearEnds(startDate).map((date) => ({
    label: formatExpiry(date),
    getValue: () => date,
  }));
  return (
    <DateTimeField
      name="expiry"
      mode="date"
      label={t('admin.expiry')}
      hint={hint}
      quickChoices={quickChoices}
    />
  );
}
