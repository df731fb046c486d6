import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { secrets } from './secrets';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('a secret stays on this phone and can be read while it is locked', async () => {
  await secrets.set('token', 'abc');
  expect(setItemAsync).toHaveBeenCalledWith('token', 'abc', { keychainAccessible: 'after first unlock' });
});

test('a store that cannot be read is not mistaken for an empty one', async () => {
  getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await expect(secrets.get('token')).rejects.toThrow('not allowed');
});
