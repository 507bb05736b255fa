import type {Payment} from '@live-requests/domain/payments/schemas';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {toApiError} from '../../api/errors';
import {call, post} from '../../api/http';

const PREFIX = 'receipt:';

export const heldReceipt = (paymentId: string): Promise<string | null> =>
  AsyncStorage.getItem(PREFIX + paymentId);

/** The receipt stays on the device until the server has judged it, so a killed app loses no money. */
export const handOver = async (
  paymentId: string,
  receipt: string,
): Promise<Payment> => {
  const key = PREFIX + paymentId;
  await AsyncStorage.setItem(key, receipt);
  try {
    const {payment} = await call<{payment: Payment}>(
      post(`/payments/${paymentId}/confirm`, {receipt}),
    );
    await AsyncStorage.removeItem(key);
    return payment;
  } catch (failure) {
    if (['invalid', 'stale'].includes(toApiError(failure).reason)) {
      await AsyncStorage.removeItem(key);
    }
    throw failure;
  }
};

/** Hands over every receipt still held. One that fails waits for the next connection. */
export const handOverReceipts = async (): Promise<void> => {
  const keys = await AsyncStorage.getAllKeys();
  for (const key of keys.filter(name => name.startsWith(PREFIX))) {
    const paymentId = key.slice(PREFIX.length);
    const receipt = await heldReceipt(paymentId);
    if (receipt) {
      await handOver(paymentId, receipt).catch(() => undefined);
    }
  }
};
