import {CommonActions, useNavigation} from '@react-navigation/native';
import type {Destination} from '../navigation/types';

/** Opens a destination that is held as data, such as a card's. */
export const useGoTo = (): ((to: Destination) => void) => {
  const navigation = useNavigation();
  return ([name, params]) =>
    navigation.dispatch(CommonActions.navigate(name, params));
};
