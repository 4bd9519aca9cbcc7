import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SAMPLE_DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/sample-data');
/** Generated files of development and test runs; ignored by git. */
export const LOCAL_DIRECTORY = path.join(PROJECT_DIRECTORY, '.local');
