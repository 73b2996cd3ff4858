import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../domain/numbers';
import { getDistanceNauticalMiles, isNearQueensland, isReachable } from '../../domain/position';
import { useTimeText } from '../../hooks/useTimeText';
import { Banner } from '../Banner';

/** Points out a valid position that is probably mistyped. It never blocks the form. */
export function PositionWarning({ position, previous }) {
  const { t } = useTranslation();
  const { formatShortTime } = useTimeText();
  if (!isNearQueensland(position)) {
    return (
      <Banner
        tone="warning"
        title={t('position.warnings.far.title')}
        text={t('position.warnings.far.text')}
      />
    );
  }
  if (!previous || isReachable(previous, position)) return null;
  const miles = formatNumber(Math.round(getDistanceNauticalMiles(previous, position)));
  return (
    <Banner
      tone="warning"
      title={t('position.warnings.unreachable.title', { miles })}
      text={t('position.warnings.unreachable.text', { time: formatShortTime(previous.at) })}
    />
  );
}
