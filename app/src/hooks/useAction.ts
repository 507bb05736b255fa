import {useCallback} from 'react';
import {toApiError} from '../api/errors';
import {showToast} from '../components/feedback/showToast';
import {outcomeOf, type Sending} from './useSend';
import {useTheme} from './useTheme';

/** Resolves to whether it worked. */
export type Act = (
  sending: Sending<unknown>,
  done?: string,
) => Promise<boolean>;

/** For one-tap actions on a row, which have no form to show a failure in: it becomes a toast. */
export const useAction = (): Act => {
  const {scheme} = useTheme();
  return useCallback(
    async (sending, done) => {
      try {
        await outcomeOf(sending);
      } catch (failure) {
        showToast({title: toApiError(failure).message, tone: 'danger', scheme});
        return false;
      }
      if (done) {
        showToast({title: done, tone: 'success', scheme});
      }
      return true;
    },
    [scheme],
  );
};
