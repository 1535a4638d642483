export type { Catalogue, Key, Reason, Values } from './keys';
export { createWords, type Words } from './words';
