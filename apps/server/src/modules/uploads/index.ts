export { processImage } from './images';
export { uploadJobHandlers } from './jobs';
export { getMediaFilePath, isSameImage } from './mediaFiles';
export { deleteAttachments, insertAttachments, listStoredUrls } from './queries';
export { uploadRoutes } from './routes';
export { replaceAttachments, storeImage } from './service';
