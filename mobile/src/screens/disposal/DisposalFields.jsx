import { useState } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { FormField } from '../../components/form/FormField';
import { PickerSheet } from '../../components/PickerSheet';
import { listSpeciesBalances } from '../../domain/disposal';
import { buildLineValues, toDisposalLines } from '../../domain/disposalForm';
import { useReceivers } from '../../hooks/useReceivers';
import { DisposalLineFields } from './DisposalLineFields';
import { SpeciesDisposalCard } from './SpeciesDisposalCard';
import { useReceiverChoices } from './useReceiverChoices';

/** Sets the receiver of every line at once, as most catches go to one buyer. */
function WholeCatchReceiver({ lineValues }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const { getReceiverName } = useReceivers();
  const { recentBuyerNumbers, pickerProps } = useReceiverChoices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function assignAllLines(receiverId) {
    lineValues.forEach((_line, index) =>
      setValue(`lines.${index}.receiverId`, receiverId, { shouldValidate: true }),
    );
  }

  return (
    <FormField label={t('disposal.allTo')}>
      <ChipRow>
        {recentBuyerNumbers.map((buyerNumber) => (
          <Chip
            key={buyerNumber}
            label={getReceiverName(buyerNumber)}
            isSelected={lineValues.every((line) => line.receiverId === buyerNumber)}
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

/** A card for each species of `landedWeights`, with the lines that assign it. */
export function DisposalFields({ landedWeights }) {
  const { t } = useTranslation();
  const { isRegisterMissing } = useReceivers();
  const { fields, append, remove } = useFieldArray({ name: 'lines' });
  const lineValues = useWatch({ name: 'lines' });
  const balances = listSpeciesBalances(landedWeights, toDisposalLines(lineValues));
  const lines = fields.map(({ id, species }, index) => ({ id, species, index }));

  if (balances.length === 0) {
    return (
      <EmptyState
        icon="receipt-outline"
        title={t('disposal.nothingLanded.title')}
        hint={t('disposal.nothingLanded.hint')}
      />
    );
  }

  return (
    <>
      {isRegisterMissing && <Banner icon="cloud-offline-outline" text={t('disposal.noRegister')} />}
      {lineValues.length > 0 && <WholeCatchReceiver lineValues={lineValues} />}
      {balances.map((balance) => (
        <SpeciesDisposalCard
          key={balance.species}
          balance={balance}
          onAddLine={() =>
            append(buildLineValues(balance.species, balance.remainingKg), { shouldFocus: false })
          }
        >
          {lines
            .filter(({ species }) => species === balance.species)
            .map(({ id, index }, indexInSpecies) => (
              <DisposalLineFields
                key={id}
                name={`lines.${index}`}
                balance={balance}
                lineNumber={indexInSpecies + 1}
                onRemove={() => remove(index)}
              />
            ))}
        </SpeciesDisposalCard>
      ))}
    </>
  );
}
