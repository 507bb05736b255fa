import {getGenericPassword} from 'react-native-keychain';
import {tokenStore} from './tokenStore';

test("signing out leaves a paired TV's token in the keychain", async () => {
  await tokenStore.save('user', 'guest-token');
  await tokenStore.save('display', 'tv-token');
  expect(await tokenStore.read('user')).toBe('guest-token');

  await tokenStore.clear('user');

  expect(await tokenStore.read('user')).toBeNull();
  expect(await tokenStore.read('display')).toBe('tv-token');
});

test('an entry that cannot be decrypted reads as signed out', async () => {
  await tokenStore.save('user', 'guest-token');
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('bad key'));
  expect(await tokenStore.read('user')).toBeNull();
});
