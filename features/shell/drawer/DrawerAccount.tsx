import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { buildNameOptions } from '@/components/options';
import { PickerDialog } from '@/components/PickerDialog';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useMemberSession } from '@/hooks/useSession';
import { useTheme } from '@/hooks/useTheme';

export function DrawerAccount({
  onNavigate,
}: {
  onNavigate: (path: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { user, membership, organisation, organisations } = useMemberSession();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function selectOrganisation(orgId: string): void {
    if (orgId !== organisation.id) onNavigate(`/?orgId=${orgId}`);
  }

  const description = `${organisation.name} · ${t(`common.roles.${membership.role}`)}`;
  const descriptionText = (
    <Text variant="bodySmall" color="drawerTextSecondary" align="center" style={styles.description}>
      {description}
    </Text>
  );

  return (
    <View style={[styles.account, { backgroundColor: colors.drawerShade }]}>
      <Avatar
        name={user.displayName}
        size={72}
        style={[styles.avatar, { borderColor: colors.drawerText }]}
      />
      <Text variant="heading" color="drawerText" align="center" numberOfLines={2}>
        {user.displayName}
      </Text>
      {organisations.length > 1 ? (
        <Touchable
          aria-label={`${t('navigation.switchOrganisation')}, ${description}`}
          rippleColor="drawerRipple"
          onPress={() => setIsPickerVisible(true)}
          style={[styles.switcher, { backgroundColor: colors.drawer }]}
        >
          {descriptionText}
          <Icon name="chevron-expand" size={16} color="drawerText" />
        </Touchable>
      ) : (
        descriptionText
      )}
      <PickerDialog
        visible={isPickerVisible}
        title={t('navigation.switchOrganisation')}
        options={buildNameOptions(organisations)}
        selectedValues={[organisation.id]}
        onSelect={selectOrganisation}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  account: { padding: SPACING.lg, paddingTop: SPACING.xxl, marginBottom: SPACING.sm },
  avatar: { alignSelf: 'center', borderWidth: 2, marginBottom: SPACING.sm },
  description: { flexShrink: 1 },
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
