import { useTranslation } from 'react-i18next';
import { listRecentBuyerNumbers, parseBuyerNumber, PERSONAL_USE } from '../../domain/disposal';
import { useOperations } from '../../hooks/useOperations';
import { useReceivers } from '../../hooks/useReceivers';

const MAX_RECENT_BUYER_COUNT = 3;

/** Returns the `recentBuyerNumbers`, and the `pickerProps` of a picker of every receiver. */
export function useReceiverChoices() {
  const { t } = useTranslation();
  const { operations } = useOperations();
  const { receivers, getReceiverName, isUnregistered } = useReceivers();
  const recentBuyerNumbers = listRecentBuyerNumbers(operations).slice(0, MAX_RECENT_BUYER_COUNT);
  const otherBuyerNumbers = receivers
    .map((receiver) => receiver.buyerNumber)
    .filter((buyerNumber) => !recentBuyerNumbers.includes(buyerNumber));
  const buildOption = (buyerNumber, section) => ({
    value: buyerNumber,
    label: getReceiverName(buyerNumber),
    hint: buyerNumber,
    section: t(`disposal.sections.${section}`),
  });

  const options = [
    ...recentBuyerNumbers.map((buyerNumber) => buildOption(buyerNumber, 'recent')),
    { ...buildOption(PERSONAL_USE, 'notSold'), hint: '' },
    ...otherBuyerNumbers.map((buyerNumber) => buildOption(buyerNumber, 'register')),
  ];

  function buildTypedOption(text) {
    const buyerNumber = parseBuyerNumber(text);
    if (!buyerNumber) return null;
    const hint = isUnregistered(buyerNumber) ? t('disposal.notInRegister') : '';
    return { ...buildOption(buyerNumber, 'other'), hint };
  }

  return { recentBuyerNumbers, pickerProps: { options, buildTypedOption } };
}
