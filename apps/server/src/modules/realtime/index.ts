export type { FrameContext, FrameHandler } from './frameProcessor';
export { publishEvent, publishEvents, publishFrame } from './publish';
export { startSocketServer } from './socketServer';
