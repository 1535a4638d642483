export type { Catalogue, Key, Reason, Values } from './keys';
export { createWords, errorText, type Failure, type Words } from './words';
