export * from './cues.js';
export * from './rallies.js';
export * from './readSetScores.js';
export * from './replayMatch.js';
export * from './results.js';
export * from './rules.js';
export * from './setScores.js';
export * from './sides.js';
