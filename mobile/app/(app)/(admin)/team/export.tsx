export { ExportScreen as default } from '@/features/team/ExportScreen';
