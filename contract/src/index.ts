export * from './api';
export * from './barcode';
