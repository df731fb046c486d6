import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { discard } from './files';

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

/** Not done straight after sharing: on Android the other app reads the file after the sheet has closed. */
export const forgetSharedFiles = (): void => discard(sharedFolder());

/** The name holds an id from the ERP, which may be long or contain slashes. */
const asFileName = (name: string): string => name.replace(/[^\p{L}\p{M}\p{N}._-]+/gu, '-').slice(-80);

export async function sharePdf(bytes: Uint8Array<ArrayBuffer>, fileName: string): Promise<void> {
  forgetSharedFiles();
  const file = new File(sharedFolder(), asFileName(fileName));
  file.create({ intermediates: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
