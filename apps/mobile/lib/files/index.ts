export * from './links';
export * from './permissions';
export { isPickedFile, type PickedFile } from './picked-file';
export * from './pickers';
export * from './remote-files';
