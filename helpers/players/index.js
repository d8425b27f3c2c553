export * from './names.js';
export * from './orders.js';
