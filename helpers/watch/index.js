export * from './createPhoneLink.js';
export * from './initials.js';
export * from './serveWatch.js';
