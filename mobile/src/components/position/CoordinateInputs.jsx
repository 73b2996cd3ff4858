import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AXES } from '../../domain/position';
import { parseCoordinate } from '../../domain/positionValue';
import { CONTROL_HEIGHT, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { TextBox } from '../InputFrame';

const MAX_PART_LENGTH = 10;
// Queensland's digit counts, and examples off Bowen.
const AXIS_INPUTS = {
  lat: { degreeDigitCount: 2, exampleDegrees: '19', exampleMinutes: '42.180' },
  lon: { degreeDigitCount: 3, exampleDegrees: '148', exampleMinutes: '51.300' },
};

function CoordinateRow({ axis, parts, hasError, onChange }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const minutesRef = useRef(null);
  const { positiveHemisphere, negativeHemisphere } = AXES[axis];
  const { degreeDigitCount, exampleDegrees, exampleMinutes } = AXIS_INPUTS[axis];
  const invalidPart = hasError && parseCoordinate(parts, axis).invalidPart;
  const otherHemisphere =
    parts.hemisphere === positiveHemisphere ? negativeHemisphere : positiveHemisphere;
  const axisName = t(`position.axes.${axis}`);

  // The iOS number pad has no Next key.
  function changeDegrees(degrees) {
    onChange({ ...parts, degrees });
    if (degrees.length === degreeDigitCount && parts.minutes === '') minutesRef.current?.focus();
  }

  return (
    <View style={styles.coordinate}>
      <AppText variant="secondary" color="textMuted">
        {t('position.axisCaption', { axisName, exampleDegrees, exampleMinutes })}
      </AppText>
      <View style={[styles.row, isLargeText && styles.wrappedRow]}>
        <TextBox
          isNumeric
          keyboardType="number-pad"
          aria-label={t('position.degrees', { axisName })}
          placeholder={t('position.degreesPlaceholder')}
          unit="°"
          maxLength={MAX_PART_LENGTH}
          value={parts.degrees}
          onChangeText={changeDegrees}
          hasError={invalidPart === 'degrees'}
          style={[styles.degrees, isLargeText && styles.fullWidth]}
        />
        <TextBox
          ref={minutesRef}
          isNumeric
          aria-label={t('position.minutes', { axisName })}
          placeholder={t('position.minutesPlaceholder')}
          unit="′"
          maxLength={MAX_PART_LENGTH}
          value={parts.minutes}
          onChangeText={(minutes) => onChange({ ...parts, minutes })}
          hasError={invalidPart === 'minutes'}
          style={styles.minutes}
        />
        <HemisphereButton
          hemisphere={parts.hemisphere}
          otherHemisphere={otherHemisphere}
          onPress={() => onChange({ ...parts, hemisphere: otherHemisphere })}
        />
      </View>
    </View>
  );
}

function HemisphereButton({ hemisphere, otherHemisphere, onPress }) {
  const { t } = useTranslation();
  const accessibleName = t('position.changeHemisphere', {
    current: t(`position.hemispheres.${hemisphere}`),
    other: t(`position.hemispheres.${otherHemisphere}`),
  });
  return (
    <Button
      variant="outline"
      label={hemisphere}
      aria-label={accessibleName}
      onPress={onPress}
      style={styles.hemisphere}
    />
  );
}

/** Degrees, decimal minutes and hemisphere for each axis. `onChange` gets the changed axis. */
export function CoordinateInputs({ value, hasError, onChange }) {
  return Object.keys(AXES).map((axis) => (
    <CoordinateRow
      key={axis}
      axis={axis}
      parts={value[axis]}
      hasError={hasError}
      onChange={(parts) => onChange({ [axis]: parts })}
    />
  ));
}

const styles = StyleSheet.create({
  coordinate: { gap: 4 },
  row: { flexDirection: 'row', gap: 8 },
  wrappedRow: { flexWrap: 'wrap' },
  degrees: { flexGrow: 2, flexBasis: 0 },
  fullWidth: { flexBasis: '100%' },
  minutes: { flexGrow: 3, flexBasis: 0 },
  hemisphere: { minWidth: CONTROL_HEIGHT },
});
