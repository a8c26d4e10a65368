export { BusinessStoriesSection } from './components/BusinessStoriesSection';
export { StoryStrip } from './components/StoryStrip';
export { NewStoryScreen } from './screens/NewStoryScreen';
export { OwnerStoriesScreen } from './screens/OwnerStoriesScreen';
export { StoryViewerScreen } from './screens/StoryViewerScreen';
