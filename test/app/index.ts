export * from './actions';
export * from './builders';
export * from './renderApp';
export * from './storage';
export * from './testServices';
