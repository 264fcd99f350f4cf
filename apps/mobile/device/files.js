import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Returns { name, size, readBase64 }, or null when the picker is dismissed. */
export async function pickFile() {
  // Providers report CSV under many MIME types, so the picker filters none and the server names a wrong kind of file.
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (canceled) {
    return null;
  }
  const file = new File(assets[0].uri);
  return { name: assets[0].name, size: file.size, readBase64: () => file.base64() };
}

export async function shareCsv({ fileName, text }) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
