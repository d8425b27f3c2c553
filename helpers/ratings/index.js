export * from './elo.js';
export * from './form.js';
export * from './records.js';
