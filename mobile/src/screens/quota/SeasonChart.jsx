import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SpacedRow } from '../../components/SpacedRow';
import { formatKg } from '../../domain/numbers';
import { countDaysBetween, formatCalendarDate } from '../../domain/time';
import { useTheme } from '../../theme';

const CHART_HEIGHT = 112;
const PADDING = 6;

/** The available weight from the season's start until `today`. `entries` are oldest first. */
export function SeasonChart({ unit, entries, today }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { startsOn, endsOn, allocationKg } = unit;
  const balances = [allocationKg, ...entries.map((entry) => entry.balanceKg)];
  const lowestKg = Math.min(0, ...balances);

  function getX(date) {
    const fraction = countDaysBetween(startsOn, date) / countDaysBetween(startsOn, endsOn);
    return PADDING + Math.min(fraction, 1) * (width - 2 * PADDING);
  }
  function getY(weightKg) {
    const fraction = (allocationKg - weightKg) / (allocationKg - lowestKg);
    return PADDING + fraction * (CHART_HEIGHT - 2 * PADDING);
  }

  const steps = entries.map((entry) => `H${getX(entry.countedOn)} V${getY(entry.balanceKg)}`);
  const line = `M${PADDING} ${PADDING} ${steps.join(' ')} H${getX(today)}`;
  const color = balances.at(-1) < 0 ? colors.danger : colors.primary;
  const [startLabel, endLabel] = [startsOn, endsOn].map((date) =>
    formatCalendarDate(date, 'MMM yyyy'),
  );
  const axisLabels = [startLabel, t('quota.chart.zeroLine'), endLabel];

  return (
    <Card>
      <AppText variant="label">{t('quota.chart.title')}</AppText>
      <View
        accessible
        role="img"
        aria-label={t('quota.chart.label', {
          start: formatKg(allocationKg),
          end: formatKg(balances.at(-1)),
        })}
        style={{ height: CHART_HEIGHT }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width={width} height={CHART_HEIGHT}>
          <Path d={`${line} V${getY(0)} H${PADDING} Z`} fill={color} opacity={0.14} />
          <Line
            x1={PADDING}
            x2={width - PADDING}
            y1={getY(0)}
            y2={getY(0)}
            stroke={colors.inputBorder}
            strokeDasharray="4 4"
          />
          <Path d={line} fill="none" stroke={color} strokeWidth={2.5} strokeLinejoin="round" />
          <Circle cx={getX(today)} cy={getY(balances.at(-1))} r={4.5} fill={color} />
        </Svg>
      </View>
      <SpacedRow>
        {axisLabels.map((label) => (
          <AppText key={label} variant="caption" maxScale={1.2} color="textMuted">
            {label}
          </AppText>
        ))}
      </SpacedRow>
    </Card>
  );
}
