import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoDevice, PhotoFolder } from '@/services/device/photos';
import { renderJpeg, sha256Of } from './photoImages';

async function deleteIfThere(file: File): Promise<void> {
  if (file.exists) file.delete();
}

async function openFolder(driverId: string): Promise<PhotoFolder> {
  const folder = new Directory(Paths.document, 'photos', driverId);
  const folderUri = folder.uri.replace(/\/$/, '');
  const fileOf = (name: string): File => new File(folder, name);
  // Made when first needed, so that a full disk cannot keep the app from opening.
  const makeFolder = (): void => folder.create({ intermediates: true, idempotent: true });

  // React Native's XMLHttpRequest and tus both read a file from its URI where a browser takes a
  // Blob. Neither can use an Expo `File`, whose `slice` throws.
  const byUri = async (name: string): Promise<Blob> =>
    ({ uri: fileOf(name).uri, name, type: 'image/jpeg' }) as unknown as Blob;

  return {
    list: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
    has: async (name) => fileOf(name).exists,
    uriOf: (name) => `${folderUri}/${name}`,
    async moveIn(uri, name) {
      makeFolder();
      await new File(uri).move(fileOf(name), { overwrite: true });
    },
    async write(name, bytes) {
      makeFolder();
      fileOf(name).write(bytes);
    },
    remove: (name) => deleteIfThere(fileOf(name)),
    sha256: async (name) => sha256Of(await fileOf(name).bytes()),
    formPart: byUri,
    resumableSource: byUri,
  };
}

export const photoDevice: PhotoDevice = {
  openFolder,
  freeBytes: async () => Paths.availableDiskSpace,
  render: renderJpeg,
  discard: (uri) => deleteIfThere(new File(uri)),
};
