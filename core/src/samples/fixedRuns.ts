/**
 * The workout ids that the app's fixed runs may have. By their hashes the server knows an upload
 * of one, and marks it as a sample.
 */
export const FIXED_RUN_IDS = Array.from({ length: 20 }, (_, index) => `sample-${index + 1}`);
