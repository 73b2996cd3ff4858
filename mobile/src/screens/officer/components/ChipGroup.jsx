import { Chip, ChipRow } from '../../../components/Chip';

/** A radio group with one chip for each of `values`. */
export function ChipGroup({ label, values, getLabel, selectedValue, onSelect }) {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {values.map((value) => (
        <Chip
          key={String(value)}
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </ChipRow>
  );
}
