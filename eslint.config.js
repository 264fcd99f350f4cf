export { default } from '@ramplight/eslint-config';
