import { parseConnectionForm } from '../connection';
import { detectGitHost, getDefaultUsername, normalizeRemoteUrl } from '../remoteUrl';

describe('normalizeRemoteUrl', () => {
  it.each([
    ' https://github.com/ada/ledger/ ',
    'github.com/ada/ledger',
    'HTTPS://www.GitHub.com/ada/ledger?tab=readme#top',
    'https://github.com/ada/ledger/settings/keys',
    'https://ada:secret@github.com/ada/ledger.git',
    'git@github.com:ada/ledger.git',
    'ssh://git@ssh.github.com:443/ada/ledger.git',
    'git clone https://github.com/ada/ledger.git',
  ])('converts %s', (text) => {
    expect(normalizeRemoteUrl(text)).toBe('https://github.com/ada/ledger.git');
  });

  it.each([
    ['https://gitlab.com/family/money/ledger/-/tree/main', 'https://gitlab.com/family/money/ledger.git'],
    ['https://bitbucket.org/ada/ledger/src/main/', 'https://bitbucket.org/ada/ledger.git'],
    ['https://home.example:3000/git/ada/ledger/src/branch/main', 'https://home.example:3000/git/ada/ledger.git'],
  ])('removes the web page from %s', (text, expectedUrl) => {
    expect(normalizeRemoteUrl(text)).toBe(expectedUrl);
  });

  it.each(['', 'ledger', 'my ledger', 'https://github.com/ada', 'file:///ledger.git', 'https://home.example/a/../b'])(
    'refuses "%s"',
    (text) => {
      expect(() => normalizeRemoteUrl(text)).toThrow('sync.urlInvalid');
    },
  );

  it('allows HTTP only for a listed origin', () => {
    const origins = ['http://localhost:5051'];

    expect(normalizeRemoteUrl('http://localhost:5051/a.git', origins)).toBe('http://localhost:5051/a.git');
    expect(() => normalizeRemoteUrl('http://localhost:5052/a.git', origins)).toThrow('sync.urlInsecure');
  });
});

it.each([
  ['git@github.com:ada/ledger.git', 'github'],
  ['https://gitlab.home.example/ada/ledger', 'gitlab'],
  ['codeberg.org/ada/ledger', 'gitea'],
  ['https://home.example/github.com/ledger', undefined],
])('detects the host of %s as %s', (text, expectedHost) => {
  expect(detectGitHost(text)).toBe(expectedHost);
});

it.each([
  ['https://gitlab.com/a/b.git', 'glpat-1', 'oauth2'],
  ['https://bitbucket.org/a/b.git', 'ATATT1', 'x-bitbucket-api-token-auth'],
  ['https://bitbucket.org/a/b.git', 'ATCTT1', 'x-token-auth'],
  ['https://home.example/a/b.git', '1', 'x-access-token'],
])('gives %s with the token %s the username %s', (url, token, expectedUsername) => {
  expect(getDefaultUsername(url, token)).toBe(expectedUsername);
});

describe('parseConnectionForm', () => {
  const values = { url: 'github.com/ada/ledger', branch: '', token: ' secret\n', authorName: 'Ada ', username: '' };

  it('trims the fields and applies the defaults', () => {
    expect(parseConnectionForm(values, [])).toEqual({
      url: 'https://github.com/ada/ledger.git',
      branch: 'main',
      token: 'secret',
      authorName: 'Ada',
    });
  });

  it.each([
    ['branch', 'two words'],
    ['branch', '../main'],
    ['branch', 'main.lock'],
    ['token', ''],
    ['token', 'two words'],
    ['authorName', ' '],
    ['username', 'a:b'],
  ])('refuses the %s "%s"', (field, text) => {
    expect(() => parseConnectionForm({ ...values, [field]: text }, [])).toThrow(`Invalid form fields: ${field}`);
  });
});
