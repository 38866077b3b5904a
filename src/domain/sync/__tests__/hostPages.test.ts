import { findRemoteUrl, getHostPages } from '../hostPages';

it('links to the public server while no address is typed', () => {
  expect(getHostPages('github', '').newRepositoryUrl).toBe('https://github.com/new');
});

it('links to the self-hosted server of the typed address', () => {
  expect(getHostPages('gitea', 'https://git.example.org:3000/ada/ledger').newTokenUrl).toBe(
    'https://git.example.org:3000/user/settings/applications',
  );
});

it('ignores a typed address that belongs to another kind of host', () => {
  expect(getHostPages('gitlab', 'git@github.com:ada/ledger.git').newRepositoryUrl).toBe(
    'https://gitlab.com/projects/new',
  );
});

it("links to the Atlassian account for Bitbucket's token", () => {
  expect(getHostPages('bitbucket', 'bitbucket.org/ada/ledger').newTokenUrl).toMatch(/^https:\/\/id\.atlassian\.com\//);
});

it('finds no URL in a half-typed address', () => {
  expect(findRemoteUrl('https://github.com/ada')).toBeUndefined();
});
