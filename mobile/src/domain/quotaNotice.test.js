import emergencyReasonCases from '../../../rule-cases/emergencyReason.json';
import lineWeightCases from '../../../rule-cases/lineWeight.json';
import priorLeadTimeCases from '../../../rule-cases/priorLeadTime.json';
import { weightSchema } from './fieldSchemas';
import { hasPriorLeadTime, isEmergencyReason } from './quotaNotice';
import { toMs } from './time';

test.each(priorLeadTimeCases)(
  'prior lead time: $name',
  ({ submittedAt, expectedLandAt, isAllowed }) => {
    expect(hasPriorLeadTime(expectedLandAt, toMs(submittedAt))).toBe(isAllowed);
  },
);

test.each(emergencyReasonCases)('emergency reason: $name', ({ reason, isAllowed }) => {
  expect(isEmergencyReason(reason)).toBe(isAllowed);
});

test.each(lineWeightCases)('line weight: $name', ({ weightKg, isAllowed }) => {
  expect(weightSchema.isValidSync(String(weightKg))).toBe(isAllowed);
});
