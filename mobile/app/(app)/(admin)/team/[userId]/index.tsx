export { MemberDayScreen as default } from '@/features/team/MemberDayScreen';
