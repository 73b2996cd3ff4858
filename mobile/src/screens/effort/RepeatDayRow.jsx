import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListRow, RowCard } from '../../components/ListRow';
import { buildRepeatedDayValues } from '../../domain/effortDayForm';
import { useTimeText } from '../../hooks/useTimeText';

/** Fills the form from the fishing day `content`. */
export function RepeatDayRow({ content }) {
  const { t } = useTranslation();
  const { formatDay } = useTimeText();
  const { getValues, setValue } = useFormContext();
  const [isApplied, setIsApplied] = useState(false);

  function repeatDay() {
    const repeatedValues = buildRepeatedDayValues(getValues(), content);
    for (const [name, value] of Object.entries(repeatedValues)) {
      setValue(name, value, { shouldValidate: name !== 'catch' });
    }
    setIsApplied(true);
  }

  return (
    <RowCard>
      <ListRow
        icon="repeat-outline"
        title={t('effort.sameAs', { day: formatDay(content.date, { isMidSentence: true }) })}
        subtitle={t(isApplied ? 'effort.sameAsApplied' : 'effort.sameAsHint')}
        trailing={isApplied && <Icon name="checkmark-circle" color="success" size={24} />}
        onPress={repeatDay}
      />
    </RowCard>
  );
}
