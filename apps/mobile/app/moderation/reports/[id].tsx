export { ReportDetailScreen as default } from '@/features/moderation';
