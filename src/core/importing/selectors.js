// { name, fileNumber, fileCount, fraction } of the file being copied, or null.
export const getImportProgress = state => state.importing
