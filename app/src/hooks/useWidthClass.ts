import {useWindowDimensions} from 'react-native';
import {widths} from '../constants/metrics';

export type WidthClass = 'phone' | 'foldable' | 'tablet';

export const useWidthClass = (): WidthClass => {
  const {width} = useWindowDimensions();
  if (width >= widths.tablet) {
    return 'tablet';
  }
  return width >= widths.foldable ? 'foldable' : 'phone';
};
