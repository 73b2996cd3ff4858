import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, useTheme } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { ChipRow } from './Chip';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { SpacedRow } from './SpacedRow';
import { Touchable } from './Touchable';

/**
 * A row with an icon tile, a title and a subtitle. `status` shares the title's line while it fits.
 * `trailing` takes the chevron's position, and moves under the text when the text is large.
 * `children` are pills under the text.
 */
export function ListRow({ icon, tone, title, subtitle, status, trailing, children, ...props }) {
  const { isLargeText } = useTheme();
  const Container = props.onPress ? Touchable : View;
  const hasPills = Children.toArray(children).length > 0 || Boolean(isLargeText && trailing);
  return (
    <Container style={styles.row} {...props}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <SpacedRow style={styles.titleRow}>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          {status}
        </SpacedRow>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {hasPills && (
          <ChipRow style={styles.pills}>
            {isLargeText && trailing}
            {children}
          </ChipRow>
        )}
      </View>
      {!isLargeText && trailing}
      {props.onPress && !trailing && !status && <Icon name="chevron-forward" />}
    </Container>
  );
}

/** A card of rows with dividers between them. */
export function RowCard({ children }) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  text: { flex: 1, gap: 2 },
  titleRow: { columnGap: 8 },
  title: { flexShrink: 1 },
  pills: { marginTop: 6 },
  card: { gap: 0, paddingVertical: 4 },
});
