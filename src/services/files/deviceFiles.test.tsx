import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from './deviceFiles';

// expo-file-system runs on its own in-memory mock.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const report = { fileName: 'Home.pdf', html: '<p>Home</p>', widthPoints: 595, heightPoints: 842 };

function writeCachedFile(directoryName, fileName, text) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.write(text);
  return file;
}

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);
const shareCsv = (text) => deviceFiles.shareTextFile({ fileName: '房贷 1.csv', mimeType: 'text/csv', text });

beforeEach(async () => {
  jest.clearAllMocks();
  await deviceFiles.deleteCachedFiles();
  printToFileAsync.mockImplementation(async ({ html }) => writeCachedFile('Print', 'printed.pdf', html));
});

describe('shareTextFile', () => {
  it('shares the file under its name and type', async () => {
    await shareCsv('a');
    expect(getSharedFile().name).toBe('房贷 1.csv');
    expect(shareAsync.mock.lastCall[1]).toEqual({
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  });

  it('writes UTF-8 and keeps a byte-order mark', async () => {
    await shareCsv('\uFEFFé');
    expect([...(await getSharedFile().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
  });

  it('replaces an earlier export of the same name', async () => {
    await shareCsv('the first export');
    await shareCsv('second');
    expect(await getSharedFile().text()).toBe('second');
  });
});

describe('sharePdf', () => {
  it('prints at the paper size and at a fixed text size', async () => {
    await deviceFiles.sharePdf(report);
    expect(printToFileAsync).toHaveBeenCalledWith({
      html: report.html,
      width: 595,
      height: 842,
      textZoom: 100,
    });
  });

  it('shares the latest printed file under the name of the report', async () => {
    await deviceFiles.sharePdf(report);
    await deviceFiles.sharePdf({ ...report, html: 'second' });
    expect(getSharedFile().name).toBe('Home.pdf');
    expect(await getSharedFile().text()).toBe('second');
  });

  it('rejects without sharing when printing fails', async () => {
    printToFileAsync.mockRejectedValue(new Error('Printing failed'));
    await expect(deviceFiles.sharePdf(report)).rejects.toThrow('Printing failed');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('pickFile', () => {
  it('resolves to null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await deviceFiles.pickFile()).toBeNull();
  });

  it('gives the original name, the size and the text of the cached copy', async () => {
    const { uri } = writeCachedFile('DocumentPicker', 'copy.json', '{"a":1}');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Backup.json' }] });
    const pickedFile = await deviceFiles.pickFile();
    expect(pickedFile).toMatchObject({ name: 'Backup.json', sizeBytes: 7 });
    expect(await pickedFile.readText()).toBe('{"a":1}');
  });
});

describe('deleteCachedFiles', () => {
  it('removes exported, printed and picked files, and nothing else', async () => {
    const files = ['exports', 'Print', 'DocumentPicker', 'fonts'].map((name) =>
      writeCachedFile(name, 'a', 'a'),
    );
    await deviceFiles.deleteCachedFiles();
    expect(files.map((file) => file.exists)).toEqual([false, false, false, true]);
  });
});
