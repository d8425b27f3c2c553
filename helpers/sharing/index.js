export * from './shareTexts.js';
