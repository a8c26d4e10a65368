export { seedChats } from './seedChats';
