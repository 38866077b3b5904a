export const WORKING_TREE_DIRECTORY = 'ledger';
export const GIT_DIRECTORY = `${WORKING_TREE_DIRECTORY}/.git`;
export const PACK_DIRECTORY = `${GIT_DIRECTORY}/objects/pack`;
/** Emptied at every launch. */
export const TEMPORARY_DIRECTORY = 'temporary';
