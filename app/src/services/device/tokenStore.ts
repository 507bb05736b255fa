import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {TokenSlot, TokenStore} from './types';

const serviceOf = (slot: TokenSlot): string => `app.liverequests.${slot}`;

export const tokenStore: TokenStore = {
  async read(slot) {
    // An entry that can no longer be decrypted means signing in again.
    const entry = await getGenericPassword({service: serviceOf(slot)}).catch(
      () => null,
    );
    return entry ? entry.password : null;
  },
  async save(slot, token) {
    await setGenericPassword(slot, token, {
      service: serviceOf(slot),
      // Readable from a locked pocket, and never restored onto another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clear(slot) {
    await resetGenericPassword({service: serviceOf(slot)});
  },
};
