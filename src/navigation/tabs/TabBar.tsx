import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge, Icon, Text, Touchable } from '../../components/common';
import { useHome } from '../../services/home';
import { radii, useStyles, type Palette } from '../../theme';

const TAB_ICONS = {
  Home: 'home',
  Services: 'grid',
  Messages: 'chatbubbles',
  Approvals: 'checkmark-done-circle',
  Me: 'person',
} as const;
type TabName = keyof typeof TAB_ICONS;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const home = useHome().data;
  const badgeCounts: Partial<Record<TabName, number>> = {
    Messages: home && home.unreadNoticeCount + home.unreadMessageCount,
    Approvals: home?.staff?.approvals.count,
  };

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isSelected = index === state.index;
        const color = isSelected ? 'blue' : 'muted';
        const label = t(`common.tabs.${name}`);
        const badgeCount = badgeCounts[name] ?? 0;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={badgeCount > 0 ? t('common.tabWithCount', { label, total: badgeCount }) : label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.capsule, isSelected && styles.selected]}>
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                size={22}
                color={color}
              />
              <View style={styles.badge}>
                <CountBadge count={badgeCount} />
              </View>
            </View>
            <Text
              variant="smallStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    tab: { flex: 1, minHeight: 56, alignItems: 'center', paddingTop: 5, paddingBottom: 4, gap: 1 },
    capsule: {
      width: 56,
      height: 32,
      borderRadius: radii.card,
      alignItems: 'center',
      justifyContent: 'center',
    },
    selected: { backgroundColor: palette.tones.blue.tint },
    badge: { position: 'absolute', top: -2, left: 32 },
    label: { fontSize: 11 },
  });
