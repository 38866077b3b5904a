// The test login of the local git host. This file imports nothing, so that the dev entry can bundle it.
export const DEV_GIT_PORT = 5051;
export const DEV_GIT_REPOSITORY_PATH = 'household/ledger.git';
export const DEV_GIT_TOKEN = 'counterfoil-dev-token';
