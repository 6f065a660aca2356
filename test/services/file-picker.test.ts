import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { LocalFile } from '@/services/media';
import { filePicker } from '@/services/native/file-picker';

import { addCachedFile, resetFileSystem, storedFiles } from '../fakes/expo-file-system';

jest.mock('expo-file-system', () => jest.requireActual('../fakes/expo-file-system'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const CANCELLED = { canceled: true, assets: null } as const;
const IMAGE_SIZE = { width: 1, height: 1 };

beforeEach(resetFileSystem);

async function pickDocumentNamed(name: string): Promise<LocalFile> {
  const asset = { uri: addCachedFile('4f1c.pdf', '12345'), name, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return (await filePicker.pickDocument(['application/pdf']))!;
}

function selectImages(...fileNames: string[]): void {
  const assets = fileNames.map((fileName, index) => ({
    uri: addCachedFile(index + '.jpg'),
    fileName,
    ...IMAGE_SIZE,
  }));
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
}

test('a document is stored under its original name, which an upload sends', async () => {
  expect(await pickDocumentNamed('Jadual Mac.pdf')).toEqual({
    uri: expect.stringMatching(/\/Jadual Mac\.pdf$/),
    name: 'Jadual Mac.pdf',
    sizeBytes: 5,
  });
});

test('characters that a path or a header cannot hold are replaced', async () => {
  const { uri } = await pickDocumentNamed('"Jadual" [1/2].pdf');

  expect(uri).toMatch(/\/_Jadual_ _1_2_\.pdf$/);
});

test('a long name is shortened to 255 bytes and keeps its extension', async () => {
  const { uri } = await pickDocumentNamed('🕌'.repeat(100) + '.pdf');

  const name = uri.split('/').at(-1)!;
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  expect(name).toMatch(/^(🕌)+\.pdf$/u);
});

test('a converted picture has the extension of its new format', async () => {
  selectImages('IMG_1.HEIC');

  expect((await filePicker.pickSquareImage())?.uri).toMatch(/\/IMG_1\.jpg$/);
});

test('two pictures with the same name stay two files', async () => {
  selectImages('resit.jpg', 'resit.jpg');

  const files = await filePicker.pickImages(2);

  expect([...storedFiles.keys()]).toEqual(files.map(({ uri }) => uri));
  expect(storedFiles.size).toBe(2);
});

test('the limit holds when the system picker ignores it', async () => {
  selectImages('a.jpg', 'b.jpg', 'c.jpg');

  expect((await filePicker.pickImages(2)).map(({ name }) => name)).toEqual(['a.jpg', 'b.jpg']);
});

test('a photo without a name takes the name of its file', async () => {
  const asset = { uri: addCachedFile('9d2e.jpg'), fileName: null, ...IMAGE_SIZE };
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect((await filePicker.takePhoto())?.name).toBe('9d2e.jpg');
});

test.each([
  ['pickImages', () => filePicker.pickImages(3), []],
  ['pickSquareImage', filePicker.pickSquareImage, null],
  ['pickVideo', filePicker.pickVideo, null],
  ['pickDocument', () => filePicker.pickDocument(['text/csv']), null],
  ['takePhoto', filePicker.takePhoto, null],
])('a cancelled %s returns no file', async (_method, pickFile, expected) => {
  for (const picker of [getDocumentAsync, launchCameraAsync, launchImageLibraryAsync]) {
    jest.mocked(picker).mockResolvedValue(CANCELLED);
  }

  expect(await pickFile()).toEqual(expected);
});

test('removing the picked files leaves no copy on the phone', async () => {
  selectImages('a.jpg', 'b.jpg');
  await filePicker.pickImages(1);

  filePicker.removePickedFiles();

  expect(storedFiles.size).toBe(0);
});
