export * from './readRuns';
export { fileOf, type RecordingFile } from './streams';
export * from './writeGpx';
