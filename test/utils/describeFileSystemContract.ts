import type { FileSystem } from '../../src/domain/platform/storage';

const BYTES = Uint8Array.of(1, 2, 3);

/** The behaviour that the phone's file system and the one that tests use must share. */
export function describeFileSystemContract(createFileSystem: () => FileSystem) {
  describe('the FileSystem contract', () => {
    let fileSystem: FileSystem;

    beforeEach(() => {
      fileSystem = createFileSystem();
    });

    it('creates the parent directories of a written file', async () => {
      await fileSystem.writeFile('a/b/file', BYTES);

      expect(await fileSystem.readFile('a/b/file')).toEqual(BYTES);
    });

    it('writes only the bytes of a typed-array view', async () => {
      await fileSystem.writeFile('file', BYTES.subarray(1, 2));

      expect(await fileSystem.readFile('file')).toEqual(Uint8Array.of(2));
    });

    it('truncates a longer file that it overwrites', async () => {
      await fileSystem.writeFile('file', BYTES);
      await fileSystem.writeFile('file', Uint8Array.of(9));

      expect(await fileSystem.readFile('file')).toEqual(Uint8Array.of(9));
    });

    it('appends to a file, creating it first', async () => {
      await fileSystem.appendFile('a/file', Uint8Array.of(1));
      await fileSystem.appendFile('a/file', Uint8Array.of(2, 3));

      expect(await fileSystem.readFile('a/file')).toEqual(BYTES);
    });

    it('reports a missing path without throwing', async () => {
      expect(await fileSystem.readFile('missing')).toBeUndefined();
      expect(await fileSystem.getPathInfo('missing')).toBeUndefined();
      expect(await fileSystem.listDirectory('missing')).toEqual([]);
      await expect(fileSystem.deletePath('missing')).resolves.toBeUndefined();
    });

    it('does not read a directory as a file', async () => {
      await fileSystem.createDirectory('a/b');

      expect(await fileSystem.readFile('a/b')).toBeUndefined();
    });

    it('keeps the content of a directory that is created again', async () => {
      await fileSystem.writeFile('a/file', BYTES);

      await fileSystem.createDirectory('a');

      expect(await fileSystem.readFile('a/file')).toEqual(BYTES);
    });

    it('replaces the target of a move', async () => {
      await fileSystem.writeFile('source', BYTES);
      await fileSystem.writeFile('target', Uint8Array.of(9));

      await fileSystem.movePath('source', 'target');

      expect(await fileSystem.readFile('target')).toEqual(BYTES);
      expect(await fileSystem.readFile('source')).toBeUndefined();
    });

    it('keeps the target when the source of a move is missing', async () => {
      await fileSystem.writeFile('target', BYTES);

      await expect(fileSystem.movePath('missing', 'target')).rejects.toBeDefined();

      expect(await fileSystem.readFile('target')).toEqual(BYTES);
    });

    it('moves a directory under a new parent and name', async () => {
      await fileSystem.writeFile('source/file', BYTES);

      await fileSystem.movePath('source', 'parent/target');

      expect(await fileSystem.readFile('parent/target/file')).toEqual(BYTES);
    });

    it('deletes a directory with its content', async () => {
      await fileSystem.writeFile('a/b/file', BYTES);

      await fileSystem.deletePath('a');

      expect(await fileSystem.getPathInfo('a')).toBeUndefined();
    });

    it('tells files from directories', async () => {
      await fileSystem.writeFile('a/.git/HEAD', BYTES);

      expect(await fileSystem.listDirectory('a')).toEqual([{ name: '.git', isDirectory: true }]);
      expect(await fileSystem.getPathInfo('a/.git')).toEqual({ isDirectory: true, byteCount: 0 });
      expect(await fileSystem.getPathInfo('a/.git/HEAD')).toEqual({ isDirectory: false, byteCount: 3 });
    });

    it.each(['tax 100%.txt', 'a%20b', 'why? #1 [draft].md', 'reçu 領収書.jpg'])(
      'keeps the file name %s',
      async (name) => {
        await fileSystem.writeFile(`a/${name}`, BYTES);

        expect(await fileSystem.listDirectory('a')).toEqual([{ name, isDirectory: false }]);
        expect(await fileSystem.readFile(`a/${name}`)).toEqual(BYTES);
      },
    );
  });
}
