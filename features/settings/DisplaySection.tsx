import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { LanguageSwitch } from '@/components/navigation/LanguageSwitch';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { APPEARANCES, usePreferences } from '@/hooks/usePreferences';
import { useMemberSession } from '@/hooks/useSession';

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const { user } = useMemberSession();
  const { locale, appearance, setAppearance } = usePreferences();
  // Push uses the locale of the User document, which another phone may have changed.
  const pushLanguageKey = user.locale === locale ? 'same' : 'different';

  return (
    <>
      <SectionHeader title={t('settings.display.title')} />
      <Card padded={false}>
        <ListRow
          leading={<IconBadge icon="language" />}
          title={t('navigation.language')}
          subtitle={t(`settings.display.pushLanguage.${pushLanguageKey}`)}
        />
        <View style={styles.control}>
          <LanguageSwitch />
        </View>
        <Divider inset />
        <ListRow leading={<IconBadge icon="contrast" />} title={t('settings.display.appearance')} />
        <View style={styles.control}>
          <SegmentedControl
            label={t('settings.display.appearance')}
            options={APPEARANCES.map((value) => ({
              value,
              label: t(`settings.display.appearances.${value}`),
            }))}
            value={appearance}
            onChange={setAppearance}
          />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
