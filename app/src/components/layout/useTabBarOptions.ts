import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes} from '../../constants/metrics';
import {typography} from '../../constants/typography';
import {useTheme} from '../../hooks/useTheme';

/** The `screenOptions` of a bottom tab navigator. */
export const useTabBarOptions = (): BottomTabNavigationOptions => {
  const {colors} = useTheme();
  const {bottom} = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarHideOnKeyboard: true,
    tabBarActiveTintColor: colors.brandText,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: typography.tag,
    tabBarBadgeStyle: {backgroundColor: colors.brand, color: colors.onBrand},
    tabBarStyle: {
      height: sizes.tabBar + bottom,
      borderColor: colors.divider,
      backgroundColor: colors.page,
    },
  };
};
