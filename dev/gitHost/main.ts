// Starts the local git host. Set GIT_HOST_ADDRESS=0.0.0.0 to reach it from a phone on the same network.
import { DEV_GIT_PORT, DEV_GIT_TOKEN } from './login';
import { startGitHost } from './startGitHost';

async function runGitHost(): Promise<void> {
  const { url } = await startGitHost({
    directory: 'dev/.data/git',
    port: Number(process.env.GIT_HOST_PORT ?? DEV_GIT_PORT),
    hostname: process.env.GIT_HOST_ADDRESS,
  });
  console.log(`Local git host: ${url} (token: ${DEV_GIT_TOKEN})`);
}

void runGitHost();
