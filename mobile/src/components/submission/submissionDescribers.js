/**
 * The content of each submission type in words. A describer returns a one-line `summary` and
 * `sections` of `[label, value]` rows; a row with an empty value is not shown.
 */
import { formatAud, formatKg, formatNumber } from '../../domain/numbers';
import { formatPosition } from '../../domain/position';
import { sumLineWeights } from '../../domain/submissions';
import { capitalize } from '../../domain/text';
import { formatCalendarDate } from '../../domain/time';

function describePreTripNotice(content, { t, reference, formatTime }) {
  const symbolName = reference.findSymbol(content.symbol)?.name;
  return {
    summary: t('submission.summaries.preTrip', content),
    sections: [
      [
        [t('submission.labels.symbol'), [content.symbol, symbolName].filter(Boolean).join(' · ')],
        [t('submission.labels.departAt'), formatTime(content.departAt)],
        [t('submission.labels.crew'), String(content.crew)],
      ],
      [
        [t('submission.labels.landingPlace'), content.landingPlace],
        [t('submission.labels.expectedLandAt'), formatTime(content.expectedLandAt)],
      ],
    ],
  };
}

function describeQuotaNotice(content, { t, reference, formatTime, formatShortTime }) {
  const totalText = content.nilCatch
    ? t('submission.nilCatch')
    : formatKg(sumLineWeights(content.lines));
  return {
    summary: content.expectedLandAt
      ? `${content.landingPlace}, ${formatShortTime(content.expectedLandAt)}`
      : totalText,
    sections: [
      content.lines.length === 0
        ? [[t('submission.labels.catch'), t('submission.nilCatch')]]
        : content.lines.map((line) => [
            reference.getSpeciesName(line.species),
            formatKg(line.weightKg),
          ]),
      [
        [t('submission.labels.landingPlace'), content.landingPlace],
        [t('submission.labels.expectedLandAt'), formatTime(content.expectedLandAt)],
        [t('submission.labels.landedAt'), formatTime(content.landedAt)],
        [t('submission.labels.reason'), content.reason],
      ],
    ],
  };
}

function describeAmendingNotice(content, { t, formatTime }) {
  const hasMoved = content.oldPlace && content.oldPlace !== content.newPlace;
  return {
    summary: t(`submission.summaries.${hasMoved ? 'moved' : 'amended'}`, content),
    sections: [
      [
        [t('submission.labels.oldPlace'), content.oldPlace],
        [t('submission.labels.newPlace'), content.newPlace],
        [t('submission.labels.expectedLandAt'), formatTime(content.newExpectedAt)],
        [t('submission.labels.reason'), content.reason],
      ],
    ],
  };
}

function describeEffortDay(content, { t, reference }) {
  const lines = content.catch ?? [];
  const resultText = content.noFishingReason
    ? t('submission.noFishing')
    : formatKg(sumLineWeights(lines));
  const effortText =
    content.effortValue &&
    t(`submission.effortUnits.${content.effortUnit}`, { count: content.effortValue });
  return {
    summary: `${formatCalendarDate(content.date)} · ${resultText}`,
    sections: [
      [
        [t('submission.labels.date'), formatCalendarDate(content.date, 'EEE d MMM yyyy')],
        [t('submission.noFishing'), content.noFishingReason],
        [t('submission.labels.position'), Number.isFinite(content.lat) && formatPosition(content)],
        [t('submission.labels.gear'), content.gear && capitalize(content.gear)],
        [t('submission.labels.effort'), effortText],
      ],
      lines.map(({ species, count, weightKg }) => [
        reference.getSpeciesName(species),
        count
          ? t('submission.countAndWeight', {
              count: formatNumber(count),
              weight: formatKg(weightKg),
            })
          : formatKg(weightKg),
      ]),
    ],
  };
}

function describeDisposalRecord({ lines, receiverNames = {} }, { t, reference }) {
  const describeReceiver = (receiverId) =>
    receiverId === 'personal_use'
      ? t('submission.personalUse')
      : [receiverNames[receiverId], receiverId].filter(Boolean).join(' · ');
  const describeLine = ({ species, weightKg, priceAud }) => [
    reference.getSpeciesName(species),
    Number.isFinite(priceAud)
      ? `${formatKg(weightKg)} · ${formatAud(priceAud)}`
      : formatKg(weightKg),
  ];
  const receiverIds = [...new Set(lines.map((line) => line.receiverId))];

  if (lines.length === 0) {
    const summary = t('submission.nilCatch');
    return { summary, sections: [[[t('submission.labels.catch'), summary]]] };
  }
  return {
    summary: formatKg(sumLineWeights(lines)),
    sections: receiverIds.map((receiverId) => [
      [t('submission.labels.receiver'), describeReceiver(receiverId)],
      ...lines.filter((line) => line.receiverId === receiverId).map(describeLine),
    ]),
  };
}

function describeManualPositionReport(content, { t, formatTime }) {
  return {
    summary: formatPosition(content),
    sections: [
      [
        [t('submission.labels.position'), formatPosition(content)],
        [t('submission.labels.at'), formatTime(content.at)],
        [t('submission.labels.note'), content.note],
      ],
    ],
  };
}

function describeTepReport(content, { t, reference, formatTime }) {
  const animalName =
    reference.findTepSpecies(content.speciesId)?.commonName ??
    content.speciesId ??
    t('submission.unsureSpecies', { group: t(`submission.tepGroups.${content.group}`) });
  return {
    summary: animalName,
    sections: [
      [
        [t('submission.labels.animal'), animalName],
        [t('submission.labels.count'), formatNumber(content.count)],
        [t('submission.labels.interaction'), t(`submission.interactions.${content.interaction}`)],
        [t('submission.labels.condition'), t(`submission.conditions.${content.condition}`)],
      ],
      [
        [t('submission.labels.position'), formatPosition(content)],
        [t('submission.labels.at'), formatTime(content.at)],
      ],
    ],
  };
}

function describeQueryReply({ note }, { t }) {
  return { summary: note, sections: [[[t('submission.labels.reply'), note]]] };
}

export const DESCRIBER_BY_ENTITY_TYPE = {
  pre_trip_notice: describePreTripNotice,
  quota_notice: describeQuotaNotice,
  amending_notice: describeAmendingNotice,
  effort_day: describeEffortDay,
  disposal_record: describeDisposalRecord,
  manual_position_report: describeManualPositionReport,
  tep_report: describeTepReport,
  query_reply: describeQueryReply,
};
