export * from './createShop.js';
