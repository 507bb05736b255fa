import {selectOnline} from '../store/connection';
import {useAppSelector} from './useStore';

/** False while the server is out of reach. Sends are disabled then. */
export const useOnline = (): boolean => useAppSelector(selectOnline);
