import type { JobHandlers } from '../../jobs/types';
import { deleteMediaFiles } from './mediaFiles';

export const uploadJobHandlers: JobHandlers = {
  delete_media_files: (context, { urls }) => deleteMediaFiles(context.config, urls),
};
