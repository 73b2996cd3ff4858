import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Confirmation, ConfirmSheet } from '../ConfirmSheet';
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

function useDiscardText() {
  const { t } = useTranslation();
  return {
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
  };
}

/** The screen of a `useRequestForm`. It asks before typed text is lost. */
export function RequestFormScreen({ title, children, ...submitProps }) {
  const { form, isDirty, getIsSending } = submitProps.requestForm;
  const navigation = useNavigation();
  const discardText = useDiscardText();
  const [leaveAction, setLeaveAction] = useState(null);
  usePreventRemove(isDirty, ({ data: { action } }) =>
    getIsSending() ? navigation.dispatch(action) : setLeaveAction(action),
  );
  return (
    <FormProvider {...form}>
      <Screen title={title} footer={<SubmitSection {...submitProps} />}>
        {children}
      </Screen>
      {leaveAction && (
        <ConfirmSheet
          {...discardText}
          onConfirm={() => navigation.dispatch(leaveAction)}
          onClose={() => setLeaveAction(null)}
        />
      )}
    </FormProvider>
  );
}

/**
 * The sheet of a short `useRequestForm`. It asks before closing, unless `isSafeToClose`.
 * `confirmation`, the props of a `ConfirmSheet`, replaces the form while it is set.
 */
export function RequestFormSheet({
  title,
  onClose,
  isSafeToClose,
  confirmation,
  children,
  ...submitProps
}) {
  const { form, isDirty } = submitProps.requestForm;
  const discardText = useDiscardText();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const question = isDiscarding
    ? { ...discardText, onConfirm: onClose, onClose: () => setIsDiscarding(false) }
    : confirmation;
  const closeForm = isDirty && !isSafeToClose ? () => setIsDiscarding(true) : onClose;
  return (
    <FormProvider {...form}>
      <Sheet
        title={question ? question.title : title}
        onClose={question ? question.onClose : closeForm}
      >
        {question ? (
          <Confirmation {...question} />
        ) : (
          <>
            {children}
            <SubmitSection {...submitProps} />
          </>
        )}
      </Sheet>
    </FormProvider>
  );
}
