export { ChangesScreen as default } from '@/features/changes/ChangesScreen';
