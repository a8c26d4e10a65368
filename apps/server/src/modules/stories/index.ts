export { storyPeriodicJobs } from './jobs';
export { storyRoutes } from './routes';
export { createStory, getStoryGroup, listStoryGroups } from './service';
