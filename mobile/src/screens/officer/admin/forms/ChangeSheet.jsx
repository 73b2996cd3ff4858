import { RequestFormSheet } from '../../../../components/form/RequestForm';
import { useRequestForm } from '../../../../hooks/useRequestForm';

/** A form in a sheet, which closes once `save` resolves and stays open on a refusal. */
export function ChangeSheet({ schema, initialValues, save, onClose, ...sheetProps }) {
  const requestForm = useRequestForm({
    schema,
    initialValues,
    send: (values) => save(values).then(onClose),
  });
  return <RequestFormSheet requestForm={requestForm} onClose={onClose} {...sheetProps} />;
}
