import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { maxFontScales } from '../theme/tokens';
import { createThemedStyles, useTheme } from '../theme/useTheme';
import type { TabParamList } from './types';
import { useTabBarOffset } from './useTabBarInset';

type TabName = keyof TabParamList;

const CENTER_TAB: TabName = 'Stations';
const ICON_BOX = { width: 48, height: 30 };
const CENTER_CIRCLE_SIZE = 38;
const TAB_ICONS: Record<TabName, { active: IconName; inactive: IconName }> = {
  Catalogue: { active: 'grid', inactive: 'grid-outline' },
  Route: { active: 'navigate', inactive: 'navigate-outline' },
  Stations: { active: 'flash', inactive: 'flash-outline' },
  Log: { active: 'receipt', inactive: 'receipt-outline' },
  MyCar: { active: 'car-sport', inactive: 'car-sport-outline' },
};

interface TabButtonProps {
  name: TabName;
  isActive: boolean;
  onPress(): void;
}

function TabButton({ name, isActive, onPress }: TabButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = t(`common.tabs.${name}`);
  const color = isActive ? 'accent' : 'muted';
  const isCenter = name === CENTER_TAB;
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isActive}
      hasSelectionHaptic
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[styles.iconBox, isActive && styles.activeIconBox, isCenter && styles.centerCircle]}
      >
        <Icon
          name={TAB_ICONS[name][isActive ? 'active' : 'inactive']}
          color={isCenter ? 'onAccent' : color}
        />
      </View>
      <AppText
        variant="tabLabel"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.tabLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Fades content out, so that none shows in the gap below the capsule. */
function BottomFade(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.page} stopOpacity={0} />
            <Stop offset="0.6" stopColor={colors.page} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const offset = useTabBarOffset();
  return (
    <View style={[styles.container, { paddingBottom: offset }]}>
      <BottomFade />
      <View role="tablist" aria-label={t('common.tabs.label')} style={styles.capsule}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isActive={index === state.index}
            onPress={() => {
              // Lists scroll to their top on this event.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (index !== state.index) {
                navigation.navigate(route.name, route.params);
              }
            }}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes, shadows }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
  fade: { position: 'absolute', top: 0, left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  capsule: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    height: sizes.tabBar,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
    paddingBottom: spacing.sm,
  },
  iconBox: {
    ...ICON_BOX,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xxs,
    borderRadius: radii.control,
  },
  activeIconBox: { backgroundColor: colors.accentTint },
  centerCircle: {
    width: CENTER_CIRCLE_SIZE,
    height: CENTER_CIRCLE_SIZE,
    marginBottom: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: shadows.accent,
  },
}));
