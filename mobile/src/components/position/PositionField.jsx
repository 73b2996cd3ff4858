import { useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isFixFresh } from '../../domain/position';
import {
  EMPTY_POSITION_VALUE,
  isPositionValueEmpty,
  toPosition,
  toPositionValue,
} from '../../domain/positionValue';
import { toIsoString, toMs } from '../../domain/time';
import { useGpsFix } from '../../hooks/useGpsFix';
import { useNow } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { FieldError, FormField } from '../form/FormField';
import { CoordinateInputs } from './CoordinateInputs';
import { FixCard } from './FixCard';
import { GpsButton } from './GpsButton';
import { PositionWarning } from './PositionWarning';

/**
 * A position from GPS or typed by hand. See `domain/positionValue` for its value and schema.
 * @param {object} props
 * @param {boolean} [props.shouldLocateOnOpen] Fills an empty field from GPS, if that is permitted.
 *   That saves a draft, so use it together with `shouldReplaceOldFix`.
 * @param {boolean} [props.shouldReplaceOldFix] Takes a new fix when the shown one is too old.
 * @param {(takenAt: string) => void} [props.onPositionTaken] Called with the time of a new fix,
 *   or of the first character typed.
 * @param {{ lat: number, lon: number, at: string }} [props.previous] The last known position.
 * @param {string} [props.at] The time of this position, for its distance from `previous`.
 */
export function PositionField({
  name,
  label,
  shouldLocateOnOpen = false,
  shouldReplaceOldFix = false,
  onPositionTaken,
  previous,
  at,
}) {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const nowMs = useNow();
  const { field, fieldState } = useController({ name });
  const { value, onChange } = field;
  const position = toPosition(value);
  const { gpsState, requestFix, cancelRequest } = useGpsFix(({ lat, lon, ...fix }) => {
    onChange(toPositionValue({ lat, lon }, fix));
    onPositionTaken?.(fix.takenAt);
  });

  const locateIfEmpty = useEffectEvent(() => {
    if (shouldLocateOnOpen && isPositionValueEmpty(value)) requestFix({ canPrompt: false });
  });
  useEffect(() => {
    locateIfEmpty();
  }, []);

  const hasOldFix = Boolean(value.fix) && !isFixFresh(toMs(value.fix.takenAt), nowMs);
  const replaceFix = useEffectEvent(() => {
    onChange(EMPTY_POSITION_VALUE);
    requestFix({ canPrompt: false });
  });
  useEffect(() => {
    if (shouldReplaceOldFix && hasOldFix) replaceFix();
  }, [shouldReplaceOldFix, hasOldFix]);

  function changeByHand(changes) {
    cancelRequest();
    if (isPositionValueEmpty(value)) onPositionTaken?.(toIsoString(clock.getNowMs()));
    onChange({ ...value, ...changes, fix: null });
  }

  return (
    <FormField label={label ?? t('position.label')}>
      {value.fix && <FixCard position={position} fix={value.fix} onEdit={() => changeByHand({})} />}
      <GpsButton
        gpsState={gpsState}
        hasFix={Boolean(value.fix)}
        onPress={() => requestFix({ canPrompt: true })}
      />
      {!value.fix && (
        <CoordinateInputs value={value} hasError={fieldState.invalid} onChange={changeByHand} />
      )}
      <FieldError error={fieldState.error} />
      {position && (
        <PositionWarning position={{ ...position, at: at || nowMs }} previous={previous} />
      )}
    </FormField>
  );
}
