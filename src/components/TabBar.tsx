import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

export const TABS = [
  { routeName: 'index', icon: 'weather-sunset' },
  { routeName: 'sky', icon: 'star-four-points' },
  { routeName: 'calendar', icon: 'calendar-month' },
  { routeName: 'tools', icon: 'camera-iris' },
  { routeName: 'more', icon: 'dots-horizontal' },
] as const;

interface TabBarProps extends BottomTabBarProps {
  isSideRail: boolean;
}

export const TabBar = ({
  state,
  navigation,
  insets,
  isSideRail,
}: TabBarProps) => {
  const { t } = useTranslation();
  const activeRouteName = state.routes[state.index]?.name;

  const selectTab = (routeName: string) => {
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    // On this event the active tab's stack returns to its first screen.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (routeName !== activeRouteName) navigation.navigate(routeName);
  };

  return (
    <View
      role="tablist"
      className={`border-outline bg-panel ${isSideRail ? 'justify-center border-r' : 'flex-row border-t'}`}
      style={{
        paddingTop: isSideRail ? insets.top : 0,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
      }}
    >
      {TABS.map(({ routeName, icon }) => {
        const isActive = routeName === activeRouteName;
        const color = isActive ? 'accent' : 'muted';
        const label = t(`common.tabs.${routeName}`);
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => selectTab(routeName)}
            className={`min-h-[54px] flex-1 items-center justify-center gap-0.5 active:opacity-70 ${isSideRail ? 'max-h-20 w-[76px]' : 'pt-1'}`}
          >
            {/* In red mode, colour alone does not mark the active tab. */}
            <View
              className={`h-7 w-[52px] items-center justify-center rounded-[14px] border ${isActive ? 'border-outline bg-raised' : 'border-transparent'}`}
            >
              <Icon name={icon} size={23} color={color} />
            </View>
            <AppText
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
};
