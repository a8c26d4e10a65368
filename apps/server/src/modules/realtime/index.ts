export type { FrameContext, FrameHandler } from './frameProcessor';
export { publishEvent, publishFrame } from './publish';
export { startSocketServer } from './socketServer';
