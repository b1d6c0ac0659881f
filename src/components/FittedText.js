export { Text as FittedText } from './Text';
