import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const A4_PAGE_POINTS = { width: 595, height: 842 };

/** `upload` is what `FormData.append` takes for the file. */
function toPickedFile({ uri, name, mimeType, size }) {
  return { name, size, upload: { uri, name, type: mimeType ?? 'application/octet-stream' } };
}

export const files = {
  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE_POINTS });
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  /** Streams `url` to a file, so that its size does not matter, and opens the share sheet. */
  async shareDownload({ url, headers, fileName, mimeType }) {
    const destination = new File(Paths.cache, fileName);
    const file = await File.downloadFileAsync(url, destination, { headers, idempotent: true });
    await shareAsync(file.uri, { mimeType });
  },

  /** Resolves to null if the user cancels. Phones disagree on CSV's type, so any file is offered. */
  async pickDocument() {
    const { canceled, assets } = await getDocumentAsync();
    return canceled ? null : toPickedFile(assets[0]);
  },

  /** Resolves to null if the user cancels. */
  async pickImage() {
    const { canceled, assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      quality: 0.8,
      // Makes iOS convert HEIC to JPEG.
      preferredAssetRepresentationMode: 'compatible',
    });
    if (canceled) return null;
    const [{ uri, fileName, mimeType, fileSize }] = assets;
    return toPickedFile({ uri, name: fileName ?? 'photo.jpg', mimeType, size: fileSize });
  },
};
