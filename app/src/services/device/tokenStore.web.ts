import type {TokenSlot, TokenStore} from './types';

const keyOf = (slot: TokenSlot): string => `live-requests.token.${slot}`;

export const tokenStore: TokenStore = {
  read: async slot => localStorage.getItem(keyOf(slot)),
  save: async (slot, token) => localStorage.setItem(keyOf(slot), token),
  clear: async slot => localStorage.removeItem(keyOf(slot)),
};
