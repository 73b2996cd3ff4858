/** The fields that several notice forms share. */
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import { buildQuickTime } from '../../components/form/quickTimes';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormField } from '../../components/form/FormField';
import { TextField } from '../../components/form/TextField';
import { WeightLinesField } from '../../components/form/WeightLinesField';
import { listPrefilledLines } from '../../domain/noticePrefill';
import { formatKg } from '../../domain/numbers';
import { MS_PER_MINUTE } from '../../domain/time';
import { useTimeText } from '../../hooks/useTimeText';

/** The species lines, each with where its prefilled weight came from. */
export function NoticeLinesField({ notice: { kind, operation, supersedesId } }) {
  const { t } = useTranslation();
  const correctedLines = operation.submissions.find(({ id }) => id === supersedesId)?.content.lines;
  const sourceLines = correctedLines ?? listPrefilledLines(kind, operation);

  function getHint(species, weightText) {
    const line = sourceLines.find((candidate) => candidate.species === species);
    if (!line) return null;
    const isUnchanged = weightText === String(line.weightKg);
    return isUnchanged && line.source
      ? t(`notices.sources.${line.source}`)
      : t('notices.sources.changed', { weight: formatKg(line.weightKg) });
  }
  return (
    <WeightLinesField
      name="lines"
      title={t(`notices.linesTitles.${kind}`)}
      operation={operation}
      getHint={getHint}
    />
  );
}

/** A time with chips for `minuteOffsets` from now; negative ones are in the past. */
export function QuickTimeField({ minuteOffsets, ...fieldProps }) {
  const { t } = useTranslation();
  const { formatDuration } = useTimeText();
  function getLabel(offsetMs) {
    if (offsetMs === 0) return t('notices.now');
    const duration = formatDuration(Math.abs(offsetMs));
    return t(offsetMs > 0 ? 'notices.inDuration' : 'common.time.ago', { duration });
  }
  const quickChoices = minuteOffsets
    .map((minutes) => minutes * MS_PER_MINUTE)
    .map((offsetMs) => buildQuickTime(getLabel(offsetMs), offsetMs));
  return <DateTimeField quickChoices={quickChoices} {...fieldProps} />;
}

/** The `reason` text, with chips that start it. `presetGroup` names a group of `notices.reasons`. */
export function ReasonField({ label, presetGroup }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const reason = useWatch({ name: 'reason' });
  const presets = t(`notices.reasons.${presetGroup}`, { returnObjects: true });
  return (
    <FormField label={label}>
      <ChipRow>
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={preset}
            isSelected={reason.startsWith(preset)}
            onPress={() => setValue('reason', preset, { shouldValidate: true })}
          />
        ))}
      </ChipRow>
      <TextField
        name="reason"
        aria-label={label}
        placeholder={t('notices.reasonPlaceholder')}
        multiline
      />
    </FormField>
  );
}
