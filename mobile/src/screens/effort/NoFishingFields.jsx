import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import { TextField } from '../../components/form/TextField';

const QUICK_REASON_KEYS = ['weather', 'steaming', 'breakdown', 'rest'];

export function NoFishingFields() {
  const { t } = useTranslation();
  const { field } = useController({ name: 'noFishingReason' });
  const quickReasons = QUICK_REASON_KEYS.map((key) => t(`effort.reasons.${key}`));
  return (
    <TextField
      multiline
      name="noFishingReason"
      label={t('submission.labels.reason')}
      below={
        <ChipRow>
          {quickReasons.map((reason) => (
            <Chip
              key={reason}
              label={reason}
              isSelected={reason === field.value}
              onPress={() => field.onChange(reason)}
            />
          ))}
        </ChipRow>
      }
    />
  );
}
