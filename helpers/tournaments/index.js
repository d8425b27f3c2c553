export * from './fixtures.js';
export * from './formats/index.js';
export { queueChangesSince, rewindQueue } from './hill.js';
export * from './rankPlayers.js';
export * from './standings.js';
export * from './tournament.js';
