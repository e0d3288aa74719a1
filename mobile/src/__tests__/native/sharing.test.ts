import { native } from './support/nativeModules';
import { sharing } from '../../native/sharing';

it('copies text to the clipboard', () => {
  sharing.copyText('4821');

  expect(native.RNCClipboard.setString).toHaveBeenCalledWith('4821');
});

it('shares text as a message', async () => {
  await sharing.shareText('Your PIN is 4821');

  expect(native.RNShare.open.mock.lastCall[0].message).toBe('Your PIN is 4821');
});

it('shares CSV files as encoded file URLs', async () => {
  await sharing.shareCsvFiles(['/caches/files/log #1.csv', '/caches/files/log-2.csv']);

  expect(native.RNShare.open.mock.lastCall[0]).toMatchObject({
    urls: ['file:///caches/files/log%20%231.csv', 'file:///caches/files/log-2.csv'],
    type: 'text/csv',
  });
});

it('resolves when the user dismisses the share sheet', async () => {
  native.RNShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });

  await expect(sharing.shareCsvFiles(['/caches/files/log.csv'])).resolves.toBeUndefined();
});
