import { openBrowserAsync } from 'expo-web-browser';

import { systemService } from './system';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

it('tints the in-app browser with the given colors', async () => {
  await systemService.openInBrowser('https://example.test', { toolbar: '#000', controls: '#00F' });

  expect(openBrowserAsync).toHaveBeenCalledWith(
    'https://example.test',
    expect.objectContaining({ toolbarColor: '#000', controlsColor: '#00F' }),
  );
});
