import './support/nativeModules';
import { storage } from '../../native/storage';

it('returns a stored value', async () => {
  await storage.setItem('theme', 'dark');

  expect(await storage.getItem('theme')).toBe('dark');
});

it('returns null for a removed key', async () => {
  await storage.setItem('theme', 'dark');

  await storage.removeItem('theme');

  expect(await storage.getItem('theme')).toBeNull();
});

it('lists the stored keys', async () => {
  await storage.setItem('theme', 'dark');
  await storage.setItem('entrances', '[]');

  expect(await storage.listKeys()).toEqual(['theme', 'entrances']);
});
