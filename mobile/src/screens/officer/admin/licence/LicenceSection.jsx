import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { RowCard } from '../../../../components/ListRow';

/** A titled card of rows. It shows `emptyText` without `children`, and ends with `action`. */
export function LicenceSection({ title, emptyText, action, children }) {
  const rows = Children.toArray(children);
  return (
    <RowCard>
      <View style={styles.heading}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {rows.length === 0 && <AppText color="textMuted">{emptyText}</AppText>}
      </View>
      {rows}
      <Button variant="link" {...action} />
    </RowCard>
  );
}

const styles = StyleSheet.create({ heading: { gap: 4, paddingVertical: 12 } });
