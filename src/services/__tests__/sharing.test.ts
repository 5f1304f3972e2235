import { getExpoModule } from './nativeModules/expoModules';

import { createSharing } from '../sharing';

const nativeSharing = getExpoModule('ExpoSharing');

it.each([
  ['zip', 'application/zip'],
  ['csv', 'text/csv'],
])('shares a %s file from the document directory as %s', async (fileType, mimeType) => {
  await createSharing().shareFile(`exports/run.${fileType}`, fileType);

  expect(nativeSharing.shareAsync).toHaveBeenLastCalledWith(
    `file:///mock/document/exports/run.${fileType}`,
    { mimeType },
  );
});

it.each(['Tuesday run.zip', '100% #1.zip', 'Übung 训练.zip'])(
  'passes a URL that decodes to %s',
  async (fileName) => {
    await createSharing().shareFile(fileName, 'zip');

    const [url] = nativeSharing.shareAsync.mock.lastCall;
    expect(decodeURIComponent(new URL(url).pathname)).toBe(`/mock/document/${fileName}`);
  },
);

it('rejects when the share sheet cannot open', async () => {
  nativeSharing.shareAsync.mockRejectedValueOnce(new Error('Sharing is in progress'));

  await expect(createSharing().shareFile('run.zip', 'zip')).rejects.toThrow('in progress');
});
