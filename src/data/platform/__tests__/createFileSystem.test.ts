import { Directory, File } from 'expo-file-system';

import { describeFileSystemContract } from '../../../../test/utils/describeFileSystemContract';
import { createFileSystem } from '../createFileSystem';

// jest-expo runs expo-file-system over the library's own in-memory native module. That module always moves a
// directory into its target, while the Swift and Kotlin modules rename it to a target that does not exist.
jest.spyOn(Directory.prototype, 'resolveDestination').mockImplementation(function (target) {
  return target.exists ? `${target.uri}/${this.name}` : target.uri;
});

afterEach(() => createFileSystem().deletePath(''));

describeFileSystemContract(createFileSystem);

it('escapes the characters that java.net.URI refuses', async () => {
  expect(await createFileSystem().getUri('notes/[a|b].md')).toMatch(/\/storage\/notes\/%5Ba%7Cb%5D\.md$/);
});

it('writes a Buffer as a plain Uint8Array, as iOS requires', async () => {
  const writeSpy = jest.spyOn(File.prototype, 'write');

  await createFileSystem().writeFile('pack.idx', Buffer.from([1, 2]));

  expect(writeSpy.mock.lastCall[0].constructor.name).toBe('Uint8Array');
});
