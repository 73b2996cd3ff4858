import { formatKg } from '../domain/numbers';
import { useReference } from './useReference';

/** Returns a function that words `{ species, weightKg }` lines as `Mud crab 8 kg, Bream 2 kg`. */
export function useWeightListFormatter() {
  const { getSpeciesName } = useReference();
  return (lines) =>
    lines.map((line) => `${getSpeciesName(line.species)} ${formatKg(line.weightKg)}`).join(', ');
}
