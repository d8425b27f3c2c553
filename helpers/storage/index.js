export * from './createDeviceStorage.js';
export { FORMAT_VERSION, NewerFormat } from './head.js';
export * from './openLeague.js';
