export * from './event';
export * from './list';
export * from './notification';
export * from './place';
export * from './profile';
export * from './registration';
export * from './style';
export * from './user';
