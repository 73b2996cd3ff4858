import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { KeyValueRow } from '../../components/KeyValueRow';
import { QuotaBar } from '../../components/QuotaBar';
import { SpacedRow } from '../../components/SpacedRow';
import { useSubmissionDescriber } from '../../components/submission/useSubmissionDescriber';
import { reviewNoticeLines } from '../../domain/noticeReview';
import { formatKg } from '../../domain/numbers';
import { countsTowardsQuota } from '../../domain/submissions';
import { useQuota } from '../../hooks/useQuota';
import { useReference } from '../../hooks/useReference';

function QuotaEffect({ effect: { unit, changeKg, remainingKg }, isDebit }) {
  const { t } = useTranslation();
  const isOver = remainingKg < 0;
  return (
    <>
      <QuotaBar unit={unit} pendingKg={changeKg} />
      <KeyValueRow
        label={t(isDebit ? 'notices.review.afterNotice' : 'notices.review.afterWeighing')}
        valueColor={isOver ? 'danger' : 'text'}
        value={t(isOver ? 'notices.review.over' : 'notices.review.left', {
          weight: formatKg(Math.abs(remainingKg)),
        })}
      />
    </>
  );
}

function LineReview({ line, isDebit, isQuotaKnown }) {
  const { t } = useTranslation();
  const { getSpeciesName } = useReference();
  const { quotaEffect, needsQuota, warnings } = line;
  return (
    <Card>
      <SpacedRow accessible>
        <AppText variant="title" style={styles.speciesName}>
          {getSpeciesName(line.species)}
        </AppText>
        <AppText variant="headline">{formatKg(line.weightKg)}</AppText>
      </SpacedRow>
      {quotaEffect && <QuotaEffect effect={quotaEffect} isDebit={isDebit} />}
      {!quotaEffect && !needsQuota && (
        <AppText variant="secondary" color="textMuted">
          {t('notices.review.noQuotaNeeded')}
        </AppText>
      )}
      {!quotaEffect && needsQuota && isQuotaKnown && (
        <Banner tone="warning" text={t('notices.review.noQuotaHeld')} />
      )}
      {warnings.map(({ type, source, weightKg, factor }) => (
        <Banner
          key={type}
          tone="warning"
          icon="help-circle-outline"
          text={t(`notices.review.warnings.${type}`, {
            factor,
            weight: formatKg(weightKg),
            source: source && t(`notices.review.sources.${source}`),
          })}
        />
      ))}
    </Card>
  );
}

/** The review step of a quota notice, and of the submission that goes with it, if any. */
export function QuotaNoticeReview({ submissions, operation }) {
  const { t } = useTranslation();
  const quota = useQuota();
  const reference = useReference();
  const notice = submissions.find(({ entityType }) => entityType === 'quota_notice');
  const companion = submissions.find((submission) => submission !== notice);
  const { title, sections } = useSubmissionDescriber()(notice);
  const [, landingRows] = sections;
  const lines = reviewNoticeLines(notice, { operation, quota, reference });
  const isDebit = countsTowardsQuota(notice);
  const isOverQuota = lines.some(({ quotaEffect }) => quotaEffect?.remainingKg < 0);

  return (
    <>
      <Card>
        <AppText variant="title">{title}</AppText>
        <KeyValueRow
          label={t('notices.review.trip')}
          value={`${operation.vesselName} · ${operation.symbol}`}
        />
        {landingRows.map(([label, value]) => (
          <KeyValueRow key={label} label={label} value={value} />
        ))}
      </Card>
      {notice.content.nilCatch && <Banner text={t('notices.review.nilCatch')} />}
      {companion && (
        <Banner
          text={t(`notices.review.companions.${companion.entityType}`, {
            ...operation,
            ...companion.content,
          })}
        />
      )}
      {lines.map((line) => (
        <LineReview
          key={line.species}
          line={line}
          isDebit={isDebit}
          isQuotaKnown={Boolean(quota.query.data)}
        />
      ))}
      {isOverQuota && <Banner tone="warning" text={t('notices.review.overQuota')} />}
    </>
  );
}

const styles = StyleSheet.create({ speciesName: { flexShrink: 1 } });
