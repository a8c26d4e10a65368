export { OwnerCampaignsScreen as default } from '@/features/campaigns';
