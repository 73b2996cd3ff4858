import { FormProvider } from 'react-hook-form';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { Sheet } from '../Sheet';

function SubmitSection({ requestForm, submitLabel, submitVariant }) {
  const { errorText, isSubmitting, submit } = requestForm;
  return (
    <>
      {errorText && <Banner tone="danger" text={errorText} />}
      <Button
        label={submitLabel}
        variant={submitVariant}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </>
  );
}

/** The screen of a `useRequestForm`. */
export function RequestFormScreen({ title, children, ...submitProps }) {
  return (
    <FormProvider {...submitProps.requestForm.form}>
      <Screen title={title} footer={<SubmitSection {...submitProps} />}>
        {children}
      </Screen>
    </FormProvider>
  );
}

/** The sheet of a short `useRequestForm`. */
export function RequestFormSheet({ title, onClose, children, ...submitProps }) {
  return (
    <FormProvider {...submitProps.requestForm.form}>
      <Sheet title={title} onClose={onClose}>
        {children}
        <SubmitSection {...submitProps} />
      </Sheet>
    </FormProvider>
  );
}
