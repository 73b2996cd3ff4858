import { useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isFixFresh } from '../../domain/position';
import {
  EMPTY_POSITION_VALUE,
  isFixFromOtherTime,
  isPositionValueEmpty,
  toPosition,
  toPositionValue,
} from '../../domain/positionValue';
import { toIsoString, toMs } from '../../domain/time';
import { useGpsFix } from '../../hooks/useGpsFix';
import { useNow } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { Banner } from '../Banner';
import { FieldError, FormField } from '../form/FormField';
import { CoordinateInputs } from './CoordinateInputs';
import { FixCard } from './FixCard';
import { GpsButton } from './GpsButton';
import { PositionWarning } from './PositionWarning';

/**
 * A position from GPS or typed by hand. See `domain/positionValue` for its value and schema.
 * @param {object} props
 * @param {boolean} [props.shouldLocateOnOpen] Fills an empty field from GPS, if that is permitted.
 *   That is no input of the fisher's, so leave it out of the form's `shouldSaveDraft`.
 * @param {boolean} [props.shouldReplaceOldFix] Takes a new fix when the shown one is too old.
 * @param {(takenAt: string) => void} [props.onFixTaken] Called with the time of each new fix.
 * @param {(editedAt: string) => void} [props.onEdited] Called with the time of each hand edit.
 * @param {{ lat: number, lon: number, at: string }} [props.previous] The last known position.
 * @param {string} [props.at] The time of this position.
 * @param {string} [props.date] The calendar date of a position that has no `at`.
 */
export function PositionField({
  name,
  label,
  shouldLocateOnOpen = false,
  shouldReplaceOldFix = false,
  onFixTaken,
  onEdited,
  previous,
  at,
  date,
}) {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const nowMs = useNow();
  const { field, fieldState } = useController({ name });
  const { value, onChange } = field;
  const position = toPosition(value);
  const { gpsState, requestFix, cancelRequest } = useGpsFix(({ lat, lon, ...fix }) => {
    onChange(toPositionValue({ lat, lon }, fix));
    onFixTaken?.(fix.takenAt);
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
    onEdited?.(toIsoString(clock.getNowMs()));
    onChange({ ...value, ...changes, fix: null });
  }

  return (
    <FormField label={label ?? t('position.label')}>
      {value.fix && <FixCard position={position} fix={value.fix} onEdit={() => changeByHand({})} />}
      {value.fix && isFixFromOtherTime(value.fix, { at, date }) && (
        <Banner
          tone="warning"
          title={t(`position.warnings.${date ? 'otherDay' : 'otherTime'}`)}
          text={t('position.warnings.typeInstead')}
          onPress={() => changeByHand({})}
        />
      )}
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
