import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { nativeDocumentServices } from '@/services/native/documents';

import { addCachedFile, resetFileSystem, storedFiles } from '../fakes/expo-file-system';

jest.mock('expo-file-system', () => jest.requireActual('../fakes/expo-file-system'));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { documents } = nativeDocumentServices;

const createCodedError = (code: string) => Object.assign(new Error(code), { code });
const listFileNames = () => [...storedFiles.keys()].map((uri) => uri.split('/').at(-1));

beforeEach(() => {
  resetFileSystem();
  jest
    .mocked(printToFileAsync)
    .mockImplementation(async () => ({ uri: addCachedFile('77a0.pdf', '%PDF'), numberOfPages: 1 }));
});

test('closing the print dialog on iOS is no error', async () => {
  jest.mocked(printAsync).mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));

  await expect(documents.printHtml('<p>')).resolves.toBeUndefined();
});

test('a failed print job is an error', async () => {
  jest.mocked(printAsync).mockRejectedValue(createCodedError('ERR_PRINTING_JOB_FAILED'));

  await expect(documents.printHtml('<p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

test('a shared PDF has the given name, and outlives the share sheet', async () => {
  await documents.sharePdf('Penyata.pdf', '<p>');

  const [sharedUri] = jest.mocked(shareAsync).mock.lastCall!;
  expect(listFileNames()).toEqual(['Penyata.pdf']);
  expect(storedFiles.get(sharedUri)).toBe('%PDF');
});

test('a name with a slash or a bracket can be shared', async () => {
  await documents.shareCsv('Surau [A/B].csv', 'a,b');

  expect(listFileNames()).toEqual(['Surau _A_B_.csv']);
});

test('a share removes the file of the share before it', async () => {
  await documents.sharePdf('Penyata.pdf', '<p>');

  await documents.shareCsv('Lejar.csv', 'a,b');

  expect(listFileNames()).toEqual(['Lejar.csv']);
});

test('removing the shared files leaves no copy on the phone', async () => {
  await documents.sharePdf('Penyata.pdf', '<p>');

  documents.removeSharedFiles();

  expect(listFileNames()).toEqual([]);
});
