import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useEffect, type ReactElement} from 'react';
import {useTabBarOptions} from '../../components/layout/useTabBarOptions';
import {sizes} from '../../constants/metrics';
import type {HubTabParams} from '../../navigation/areas/core';
import {hubTabs} from '../../navigation/registry';
import type {HubTab, HubTabProps} from '../../navigation/types';
import {Contained} from '../Problem/Contained';

/** Once the first tab is up, a browser fetches the rest, so they open on bad Wi-Fi too. */
const PRELOAD_AFTER_MS = 8000;

const Tab = createBottomTabNavigator<HubTabParams>();

const optionsOf = ({label, icon: Icon}: HubTab) => ({
  title: label,
  tabBarAccessibilityLabel: label,
  tabBarIcon: ({color}: {color: string}) => (
    <Icon size={sizes.icon} color={color} />
  ),
});

export const HubTabs = (props: HubTabProps): ReactElement | null => {
  const screenOptions = useTabBarOptions();
  useEffect(() => {
    const timer = setTimeout(
      () => hubTabs.forEach(({component}) => component.preload()),
      PRELOAD_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  if (hubTabs.length === 0) {
    return null;
  }
  return (
    <Tab.Navigator screenOptions={screenOptions} backBehavior="history">
      {hubTabs.map(tab => (
        <Tab.Screen key={tab.key} name={tab.key} options={optionsOf(tab)}>
          {() => (
            <Contained>
              <tab.component {...props} />
            </Contained>
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
};
