export * from './bracket.js';
export * from './plotLine.js';
export * from './scoreSizes.js';
