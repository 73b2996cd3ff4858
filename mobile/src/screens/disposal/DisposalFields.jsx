import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { listSpeciesBalances } from '../../domain/disposal';
import { buildLineValues, toDisposalLines } from '../../domain/disposalForm';
import { useReceivers } from '../../hooks/useReceivers';
import { DisposalLineFields } from './DisposalLineFields';
import { SpeciesDisposalCard } from './SpeciesDisposalCard';
import { WholeCatchReceiver } from './WholeCatchReceiver';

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
      <WholeCatchReceiver lineValues={lineValues} />
      {balances.map((balance) => (
        <SpeciesDisposalCard
          key={balance.species}
          balance={balance}
          isReceiverMissing={lineValues.some(
            (line) => line.species === balance.species && !line.receiverId,
          )}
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
