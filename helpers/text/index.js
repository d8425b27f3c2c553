export * from './dates.js';
export * from './figures.js';
export * from './typedText.js';
