import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import { FormField } from '../../components/form/FormField';
import { PickerSheet } from '../../components/PickerSheet';
import { useReceivers } from '../../hooks/useReceivers';
import { useReceiverChoices } from './useReceiverChoices';

/** Sets the receiver of every line but the retained ones, as most catches go to one buyer. */
export function WholeCatchReceiver({ lineValues }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const { getReceiverName } = useReceivers();
  const { recentBuyerNumbers, pickerProps } = useReceiverChoices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const assignableLines = lineValues
    .map((line, index) => ({ ...line, index }))
    .filter((line) => !line.isRetained);
  if (assignableLines.length === 0) return null;
  const hasRetainedLine = assignableLines.length < lineValues.length;

  function assignAllLines(receiverId) {
    for (const { index } of assignableLines) {
      setValue(`lines.${index}.receiverId`, receiverId, { shouldValidate: true });
    }
  }

  return (
    <FormField label={t(hasRetainedLine ? 'disposal.allButRetainedTo' : 'disposal.allTo')}>
      <ChipRow>
        {recentBuyerNumbers.map((buyerNumber) => (
          <Chip
            key={buyerNumber}
            label={getReceiverName(buyerNumber)}
            isSelected={assignableLines.every((line) => line.receiverId === buyerNumber)}
            onPress={() => assignAllLines(buyerNumber)}
          />
        ))}
        <Chip
          icon="search"
          label={t('disposal.findReceiver')}
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipRow>
      {isPickerOpen && (
        <PickerSheet
          title={t('submission.labels.receiver')}
          {...pickerProps}
          onSelect={assignAllLines}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormField>
  );
}
