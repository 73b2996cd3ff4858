/** The schemas of the officers' forms for licences, vessels, quota and receivers. */
import { array, boolean, number, object, string } from 'yup';
import { buildNumberSchema, emailSchema, nameSchema, noteSchema } from '../fieldSchemas';
import { formatKg, sumExactly, toNumber } from '../numbers';

const MAX_CODE_LENGTH = 40;
const MAX_ALLOCATION_KG = 10_000_000;

const codeSchema = string()
  .trim()
  .max(MAX_CODE_LENGTH, { key: 'fields.errors.tooLong', values: { max: MAX_CODE_LENGTH } });
const expirySchema = string().required('admin.errors.expiryRequired');
const reasonSchema = noteSchema.required('admin.errors.reasonRequired');
const allocationKgSchema = buildNumberSchema({ max: MAX_ALLOCATION_KG }).required(
  'admin.errors.weightRequired',
);

export const licenceSchema = object({
  holderUserId: string().required('admin.errors.holderRequired'),
  type: string().required(),
  number: codeSchema.required('admin.errors.numberRequired'),
  expiry: expirySchema,
  symbols: array(string()),
});

export const renewalSchema = object({ expiry: expirySchema });
export const statusChangeSchema = object({ reason: reasonSchema });
export const symbolsSchema = object({ symbols: array(string()) });
export const associationSchema = object({
  otherLicenceId: string().required('admin.errors.licenceRequired'),
});

export const vesselSchema = object({
  name: nameSchema.required('admin.errors.boatNameRequired'),
  mark: codeSchema.required('admin.errors.markRequired'),
  trackerId: codeSchema,
  isPrimary: boolean(),
});

export const allocationSchema = object({
  category: string().required('admin.errors.categoryRequired'),
  seasonIndex: number().required(),
  allocationKg: allocationKgSchema,
});

export const receiverSchema = object({
  buyerNumber: codeSchema.required('admin.errors.buyerNumberRequired'),
  name: nameSchema.required('admin.errors.buyerNameRequired'),
  email: emailSchema,
  isActive: boolean(),
});

/** Returns `allocationKg` after the adjustment, or null while `changeKg` is not a number. */
export function getAdjustedKg(allocationKg, { direction, changeKg }) {
  const change = toNumber(changeKg);
  if (change === null) return null;
  return sumExactly([allocationKg, direction === 'add' ? change : -change]);
}

export function buildAdjustmentSchema(allocationKg) {
  const message = { key: 'admin.errors.belowZero', values: { weight: formatKg(allocationKg) } };
  return object({
    direction: string().required(),
    changeKg: allocationKgSchema.test(
      'remainder',
      message,
      (changeKg, { parent }) =>
        (getAdjustedKg(allocationKg, { direction: parent.direction, changeKg }) ?? 0) >= 0,
    ),
    reason: reasonSchema,
  });
}
