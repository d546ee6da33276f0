export { CoverScreen as default } from '@/features/schedule/cover/CoverScreen';
