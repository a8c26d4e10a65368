export { OwnerStoriesScreen as default } from '@/features/stories';
