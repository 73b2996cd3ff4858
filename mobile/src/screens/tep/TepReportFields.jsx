import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateTimeField } from '../../components/form/DateTimeField';
import { buildQuickTime } from '../../components/form/quickTimes';
import { TextField } from '../../components/form/TextField';
import { PositionField } from '../../components/position/PositionField';
import { CONDITIONS, INTERACTIONS, NO_OPERATION } from '../../domain/tepReport';
import { MS_PER_HOUR } from '../../domain/time';
import { useReference } from '../../hooks/useReference';
import { AnimalField } from './AnimalField';
import { HandlingCard } from './HandlingCard';

const QUICK_HOUR_COUNTS = [1, 3];

/** `tripOptions` are the open operations and "no trip". */
export function TepReportFields({ tripOptions }) {
  const { t } = useTranslation();
  const { findTepSpecies } = useReference();
  const [animal, at, operationId] = useWatch({ name: ['animal', 'at', 'operationId'] });
  const species = findTepSpecies(animal?.speciesId);
  const toOptions = (values, keyPrefix) =>
    values.map((value) => ({ value, label: t(`${keyPrefix}.${value}`) }));
  const quickTimes = [
    buildQuickTime(t('tep.report.now'), 0),
    ...QUICK_HOUR_COUNTS.map((hours) =>
      buildQuickTime(t('tep.report.hoursAgo', { hours }), -hours * MS_PER_HOUR),
    ),
  ];
  // A draft or a refused report can name a trip that has since closed.
  const hasTripChoice = tripOptions.length > 1 || operationId !== NO_OPERATION;

  return (
    <>
      <AnimalField />
      <TextField
        name="count"
        label={t('submission.labels.count')}
        isNumeric
        keyboardType="number-pad"
      />
      <ChoiceField
        name="interaction"
        label={t('submission.labels.interaction')}
        options={toOptions(INTERACTIONS, 'submission.interactions')}
      />
      <ChoiceField
        name="condition"
        label={t('tep.report.condition')}
        options={toOptions(CONDITIONS, 'submission.conditions')}
      />
      <DateTimeField name="at" label={t('tep.report.at')} quickChoices={quickTimes} />
      <PositionField name="position" label={t('tep.report.position')} at={at} />
      {hasTripChoice && (
        <ChoiceField name="operationId" label={t('tep.report.trip')} options={tripOptions} />
      )}
      {species && <HandlingCard species={species} />}
    </>
  );
}
