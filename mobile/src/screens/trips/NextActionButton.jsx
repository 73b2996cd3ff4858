import { Button } from '../../components/Button';
import { useNextAction } from '../home/TripCard';

/** Opens the next form of an open `operation`, as its card on Home does. */
export function NextActionButton({ operation }) {
  const { label, open } = useNextAction(operation);
  return <Button label={label} onPress={open} />;
}
