import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChipRow } from '../../../components/Chip';
import { StatusPill } from '../../../components/StatusPill';
import { getInitials } from '../../../domain/accounts';
import { createThemedStyles, useTheme } from '../../../theme';

export const ROLE_ICONS = { fisher: 'boat-outline', officer: 'shield-checkmark-outline' };

const STATUS_STYLES = {
  active: { tone: 'success', icon: 'checkmark-circle-outline' },
  invited: { tone: 'warning', icon: 'mail-outline' },
  deactivated: { tone: 'neutral', icon: 'ban-outline' },
};

/** A person's name, email and pills. In a list, the usual role and status go without saying. */
export function PersonSummary({ person, isInList = false }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const { displayName, email, role, status } = person;
  const hasRolePill = !isInList || role === 'officer';
  const hasStatusPill = !isInList || status !== 'active';
  return (
    <View style={styles.summary}>
      {!isLargeText && (
        <View aria-hidden style={[styles.avatar, !isInList && styles.largeAvatar]}>
          <AppText
            variant={isInList ? 'bodyStrong' : 'header'}
            color={isInList ? 'info' : 'accent'}
          >
            {getInitials(displayName)}
          </AppText>
        </View>
      )}
      <View style={styles.text}>
        <AppText
          variant={isInList ? 'bodyStrong' : 'header'}
          role={isInList ? undefined : 'heading'}
        >
          {displayName}
        </AppText>
        <AppText
          variant="secondary"
          color="textMuted"
          selectable={!isInList}
          numberOfLines={isInList ? 1 : undefined}
        >
          {email}
        </AppText>
        {(hasRolePill || hasStatusPill) && (
          <ChipRow style={styles.pills}>
            {hasRolePill && (
              <StatusPill tone="info" icon={ROLE_ICONS[role]} label={t(`people.roles.${role}`)} />
            )}
            {hasStatusPill && (
              <StatusPill {...STATUS_STYLES[status]} label={t(`people.statuses.${status}`)} />
            )}
          </ChipRow>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
    backgroundColor: colors.infoTint,
  },
  largeAvatar: { width: 60, height: 60, borderRadius: 30, backgroundColor: colors.hero },
  text: { flex: 1 },
  pills: { marginTop: 6 },
}));
