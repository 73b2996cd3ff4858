import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ScreenFrame } from '../../../components/Screen';
import { useTheme } from '../../../theme';

/**
 * The frame of a SplitView whose list can be added to. `addButtonProps` make a footer on a phone,
 * and a header link on a tablet, where a footer would look like an action on the open item.
 */
export function RegisterFrame({ title, addButtonProps, children }) {
  const { isTablet } = useTheme();
  return (
    <ScreenFrame
      title={title}
      trailing={isTablet && <Button variant="link" style={styles.link} {...addButtonProps} />}
      footer={!isTablet && <Button {...addButtonProps} />}
    >
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ link: { marginRight: 8 } });
