import {StackActions, useNavigation} from '@react-navigation/native';
import type {Destination} from '../navigation/types';

const HOME: Destination = ['Home', undefined];

/** A header's `onBack`. A screen opened by a link has nothing behind it, so it goes to `otherwise`. */
export const useGoBack = (otherwise: Destination = HOME): (() => void) => {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.dispatch(StackActions.replace(otherwise[0], otherwise[1]));
};
