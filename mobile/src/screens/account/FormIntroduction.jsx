import { ListRow, RowCard } from '../../components/ListRow';
import { useTheme } from '../../theme';

/** What a form is for, above its fields. */
export function FormIntroduction({ icon, title, text }) {
  const { isLargeText } = useTheme();
  return (
    <RowCard>
      <ListRow icon={isLargeText ? undefined : icon} title={title} subtitle={text} />
    </RowCard>
  );
}
