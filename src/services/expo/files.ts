import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { fetch } from 'expo/fetch';

import type { FileService } from '../types';
import { uploadForm } from './uploadForm';

const CACHE_PREFIX = 'cache/';

function getFile(path: string): File {
  const root = path.startsWith(CACHE_PREFIX) ? Paths.cache : Paths.document;
  return new File(root, ...path.split('/'));
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function writeStream(
  stream: ReadableStream<Uint8Array>,
  file: File,
  onProgress: (byteCount: number) => void,
): Promise<void> {
  const reader = stream.getReader();
  const handle = file.open();
  try {
    let byteCount = 0;
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      handle.writeBytes(chunk.value);
      byteCount += chunk.value.length;
      onProgress(byteCount);
    }
  } finally {
    handle.close();
  }
}

export const fileService: FileService = {
  getUri: (path) => getFile(path).uri,

  async getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  async importFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareDestination(path), { overwrite: true });
  },

  async writeBase64(path, contentBase64) {
    prepareDestination(path).write(contentBase64, { encoding: 'base64' });
  },

  async readAssetBase64(assetModule) {
    const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync();
    return new File(localUri ?? uri).base64();
  },

  async remove(path) {
    const file = getFile(path);
    const { exists, isDirectory } = Paths.info(file.uri);
    if (exists) (isDirectory ? new Directory(file.uri) : file).delete();
  },

  async download(path, { url, headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) return { status: response.status, body: await response.text() };

    // An interrupted download must not leave a truncated file at `path`.
    const partialFile = prepareDestination(`${path}.partial`);
    partialFile.create({ overwrite: true });
    try {
      if (response.body) await writeStream(response.body, partialFile, onProgress);
      if (signal.aborted) throw new Error('The download was aborted');
    } catch (error) {
      partialFile.delete();
      throw error;
    }
    await partialFile.move(getFile(path), { overwrite: true });
    return { status: response.status, body: '' };
  },

  upload({ fields, files }, options) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    files.forEach(({ fieldName, path }, index) => {
      const part = { uri: getFile(path).uri, name: `${index}`, type: 'application/octet-stream' };
      // React Native's FormData takes a file reference where the DOM types declare a Blob.
      form.append(fieldName, part as unknown as Blob);
    });
    return uploadForm(form, options);
  },
};
