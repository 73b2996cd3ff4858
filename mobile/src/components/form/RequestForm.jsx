import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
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

function DiscardSheet(sheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      {...sheetProps}
    />
  );
}

/** The screen of a `useRequestForm`. It asks before typed text is lost. */
export function RequestFormScreen({ title, children, ...submitProps }) {
  const { form, hasUnsavedChanges } = submitProps.requestForm;
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setLeaveAction(data.action));
  return (
    <FormProvider {...form}>
      <Screen title={title} footer={<SubmitSection {...submitProps} />}>
        {children}
      </Screen>
      {leaveAction && (
        <DiscardSheet
          onConfirm={() => navigation.dispatch(leaveAction)}
          onClose={() => setLeaveAction(null)}
        />
      )}
    </FormProvider>
  );
}

/** The sheet of a short `useRequestForm`. It asks before closing, unless `isSafeToClose`. */
export function RequestFormSheet({ title, onClose, isSafeToClose, children, ...submitProps }) {
  const { form, hasUnsavedChanges } = submitProps.requestForm;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <FormProvider {...form}>
      <Sheet
        title={title}
        onClose={hasUnsavedChanges && !isSafeToClose ? () => setIsConfirming(true) : onClose}
      >
        {children}
        <SubmitSection {...submitProps} />
        {isConfirming && (
          <DiscardSheet onConfirm={onClose} onClose={() => setIsConfirming(false)} />
        )}
      </Sheet>
    </FormProvider>
  );
}
