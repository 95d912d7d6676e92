import { createTemporaryPhotoPath, nativePhotoFiles } from './nativePhotoFiles';

const mockPaths = new Set<string>();

// Follows the Android module, where mkdir rejects on an existing path and unlink on a missing one.
jest.mock('react-native-file-access', () => ({
  Dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
  Util: { basename: (path: string) => path.split('/').pop() },
  FileSystem: {
    exists: async (path: string) => mockPaths.has(path),
    async mkdir(path: string) {
      expect(mockPaths).not.toContain(path);
      mockPaths.add(path);
    },
    async mv(source: string, target: string) {
      expect(mockPaths.delete(source)).toBe(true);
      expect(mockPaths).toContain(target.replace(/\/[^/]+$/, ''));
      mockPaths.add(target);
    },
    async unlink(path: string) {
      expect(mockPaths).toContain(path);
      [...mockPaths].filter(entry => entry.startsWith(path)).forEach(mockPaths.delete, mockPaths);
    },
  },
}));

const listPhotos = () => [...mockPaths].filter(path => path.endsWith('.jpg'));

async function createCapture() {
  const path = await createTemporaryPhotoPath();
  mockPaths.add(path);
  return `file://${path}`;
}

beforeEach(() => mockPaths.clear());

test('save moves a capture out of the cache and returns a name without a directory', async () => {
  const fileName = await nativePhotoFiles.save(await createCapture());

  expect(fileName).toMatch(/^[\w-]+\.jpg$/);
  expect(listPhotos()).toEqual([`/documents/photos/${fileName}`]);
});

test('a file name resolves against the current document directory', () => {
  expect(nativePhotoFiles.getUri('tag.jpg')).toBe('file:///documents/photos/tag.jpg');
});

test('a photo moved to temporary storage is restored under its name', async () => {
  const fileName = await nativePhotoFiles.save(await createCapture());

  await nativePhotoFiles.save(await nativePhotoFiles.moveToTemporary(fileName));

  expect(listPhotos()).toEqual([`/documents/photos/${fileName}`]);
});

test('remove deletes one photo', async () => {
  const removedName = await nativePhotoFiles.save(await createCapture());
  const keptName = await nativePhotoFiles.save(await createCapture());

  await nativePhotoFiles.remove(removedName);

  expect(listPhotos()).toEqual([`/documents/photos/${keptName}`]);
});

test('removing a missing photo succeeds', async () => {
  await expect(nativePhotoFiles.remove('missing.jpg')).resolves.toBeUndefined();
});

test('removeAll deletes saved and temporary photos', async () => {
  await nativePhotoFiles.save(await createCapture());
  await createCapture();

  await nativePhotoFiles.removeAll();

  expect(listPhotos()).toEqual([]);
});
