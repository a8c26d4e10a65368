export { publishEvent, publishFrame } from './publish';
