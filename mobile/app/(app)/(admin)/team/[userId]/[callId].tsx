export { MemberCallScreen as default } from '@/features/team/MemberCallScreen';
