import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme';
import { SpeciesPicture } from './SpeciesPicture';

/** A button with a species' thumbnail, its name and a subtitle. `children` go under the text. */
export function SpeciesRow({ species, subtitle, children, ...props }) {
  const { isCompact } = useTheme();
  return (
    <Touchable style={styles.row} {...props}>
      <SpeciesPicture species={species} width={isCompact ? 72 : 96} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{species.commonName}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  text: { flex: 1, gap: 2 },
});
