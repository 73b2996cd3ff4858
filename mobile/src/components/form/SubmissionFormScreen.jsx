import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAuthorities } from '../../hooks/useAuthorities';
import { useTimeText } from '../../hooks/useTimeText';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { EmptyState } from '../EmptyState';
import { PhoneFisheriesButton } from '../PhoneFisheriesButton';
import { Screen } from '../Screen';
import { HEADER_MAX_TEXT_SCALE } from '../ScreenHeader';
import { SpacedRow } from '../SpacedRow';
import { SubmissionContent } from '../submission/SubmissionContent';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

function ReadOnlyScreen({ title, cause }) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState
        icon="lock-closed-outline"
        tone="neutral"
        title={t('form.readOnly')}
        hint={t(`auth.causes.${cause}`)}
      >
        <PhoneFisheriesButton />
      </EmptyState>
    </Screen>
  );
}

function DraftLabel({ draftState }) {
  const { t } = useTranslation();
  return (
    <AppText
      variant="secondary"
      color={draftState === 'saved' ? 'textMuted' : 'danger'}
      maxScale={HEADER_MAX_TEXT_SCALE}
    >
      {t(`form.draft.${draftState}`)}
    </AppText>
  );
}

function OpeningNotes({ flow }) {
  const { t } = useTranslation();
  const { formatAge } = useTimeText();
  return (
    <>
      {flow.resentItem && (
        <Banner tone="danger" title={t('form.refused')} text={flow.resentItem.error} />
      )}
      {flow.resumedDraft && (
        <SpacedRow>
          <AppText variant="secondary" color="textMuted">
            {t('form.draft.resumed', { age: formatAge(flow.resumedDraft.updatedAt) })}
          </AppText>
          <Button variant="link" label={t('form.draft.discard')} onPress={flow.discardDraft} />
        </SpacedRow>
      )}
    </>
  );
}

function renderContent(submissions) {
  return submissions.map((item) => <SubmissionContent key={item.id} submission={item} />);
}

/**
 * The screen of a `useSubmissionForm`: its fields (`children`), then the review step.
 * @param {object} props
 * @param {string} [props.reviewLabel] Without it, the form submits with no review step.
 * @param {(submissions: object[]) => React.ReactNode} [props.renderReview]
 * @param {string} [props.disabledReason] Disables the button, and is shown above it.
 * @param {boolean} [props.isAllowedReadOnly] Keeps the form open to an ineligible fisher.
 */
export function SubmissionFormScreen({
  flow,
  reviewLabel,
  submitLabel,
  renderReview = renderContent,
  disabledReason,
  isAllowedReadOnly = false,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ineligibilityCause } = useAuthorities();
  const { title, reviewedSubmissions } = flow;

  usePreventRemove(Boolean(reviewedSubmissions), ({ data: { action } }) =>
    BACK_ACTION_TYPES.includes(action.type) ? flow.edit() : navigation.dispatch(action),
  );

  if (ineligibilityCause && !isAllowedReadOnly && !flow.resentItem) {
    return <ReadOnlyScreen title={title} cause={ineligibilityCause} />;
  }

  const storageError = flow.hasStorageError && (
    <Banner tone="danger" text={t('form.storageFull')} />
  );
  const reviewFooter = (
    <>
      {storageError}
      <ButtonRow>
        <Button variant="outline" label={t('form.edit')} onPress={flow.edit} />
        <Button label={submitLabel} onPress={flow.submit} />
      </ButtonRow>
    </>
  );
  const fieldsFooter = (
    <>
      {storageError}
      {disabledReason && <Banner tone="danger" text={disabledReason} />}
      <Button
        label={reviewLabel ?? submitLabel}
        disabled={Boolean(disabledReason)}
        onPress={reviewLabel ? flow.review : flow.submit}
      />
    </>
  );

  return (
    <FormProvider {...flow.form}>
      {reviewedSubmissions ? (
        <Screen key="review" title={t('form.reviewTitle')} footer={reviewFooter}>
          {renderReview(reviewedSubmissions)}
        </Screen>
      ) : (
        <Screen
          key="fields"
          title={title}
          trailing={flow.draftState && <DraftLabel draftState={flow.draftState} />}
          footer={fieldsFooter}
        >
          <OpeningNotes flow={flow} />
          {children}
        </Screen>
      )}
    </FormProvider>
  );
}
