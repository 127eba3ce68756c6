/** A phone's document storage, on the browser's private file system. The manipulator is the real one. */
import { renderJpeg, sha256Of } from '@/services/device/expo/photoImages';
import type { PhotoDevice, PhotoFolder } from '@/services/device/photos';

async function openFolder(driverId: string): Promise<PhotoFolder> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(`photos-${driverId}`, { create: true });
  const read = async (name: string): Promise<File> => (await folder.getFileHandle(name)).getFile();

  const urls = new Map<string, string>();
  for await (const name of folder.keys()) urls.set(name, URL.createObjectURL(await read(name)));

  async function write(name: string, content: BlobPart): Promise<void> {
    const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
    await stream.write(content);
    await stream.close();
    urls.set(name, URL.createObjectURL(await read(name)));
  }

  return {
    list: async () => [...urls.keys()],
    has: async (name) => urls.has(name),
    uriOf: (name) => urls.get(name) ?? '',
    write,
    async moveIn(uri, name) {
      await write(name, await (await fetch(uri)).blob());
      URL.revokeObjectURL(uri);
    },
    async remove(name) {
      const url = urls.get(name);
      if (!url) return;
      urls.delete(name);
      URL.revokeObjectURL(url);
      await folder.removeEntry(name);
    },
    sha256: async (name) => sha256Of(new Uint8Array(await (await read(name)).arrayBuffer())),
    formPart: read,
    resumableSource: read,
  };
}

export const photoDevice: PhotoDevice = {
  openFolder,
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  render: renderJpeg,
  discard: async (uri) => URL.revokeObjectURL(uri),
};
