import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { forgetSharedFiles, sharePdf } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function share(fileName) {
  await sharePdf(new TextEncoder().encode('%PDF'), fileName);
  return new File(shareAsync.mock.lastCall[0]);
}

test('a report reaches the share sheet as a PDF file', async () => {
  expect(await (await share('T-1.pdf')).text()).toBe('%PDF');
  expect(shareAsync.mock.lastCall[1]).toEqual({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
});

test.each([
  ['FSM/2027/0041.pdf', 'FSM-2027-0041.pdf'],
  ['../../databases/a.pdf', '..-..-databases-a.pdf'],
  ['مهمة 7.pdf', 'مهمة-7.pdf'],
  [`${'x'.repeat(300)}.pdf`, `${'x'.repeat(76)}.pdf`],
])('a name from the ERP becomes one short file name (%#)', async (given, used) => {
  expect(decodeURI((await share(given)).uri)).toBe(`file:///mock/cache/shared/${used}`);
});

test('a shared report lasts only until the next one, or the next launch', async () => {
  const [first, second] = [await share('T-1.pdf'), await share('T-2.pdf')];
  expect([first.exists, second.exists]).toEqual([false, true]);
  forgetSharedFiles();
  expect(second.exists).toBe(false);
});
