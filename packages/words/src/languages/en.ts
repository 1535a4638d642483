export { default } from '../en';
