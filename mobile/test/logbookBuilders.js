/** Test data of the catch log and the disposal record. */
import { addCalendarDays, toBrisbaneDate } from '../src/domain/time';
import { addSubmission, CORAL_TROUT } from './builders';

/** Returns the Brisbane date `dayCount` days before today. */
export function getDateBeforeToday(dayCount) {
  return addCalendarDays(toBrisbaneDate(Date.now()), -dayCount);
}

/** Adds a fishing day with 100 kg of coral trout, unless `content` says otherwise. */
export function addEffortDay(operation, date, content = {}, fields = {}) {
  const defaults = {
    date,
    lat: -19.5,
    lon: 148.25,
    gear: 'handline',
    effortValue: 6,
    effortUnit: 'hooks',
    noFishingReason: null,
    catch: [{ species: CORAL_TROUT, count: 80, weightKg: 100 }],
  };
  return addSubmission(operation, 'effort_day', { ...defaults, ...content }, fields);
}

export function addNoFishingDay(operation, date) {
  const content = { date, noFishingReason: 'Bad weather', catch: [] };
  return addSubmission(operation, 'effort_day', content);
}

export function buildDisposalLine(receiverId, weightKg, species = CORAL_TROUT) {
  return { species, receiverId, weightKg, priceAud: null };
}
