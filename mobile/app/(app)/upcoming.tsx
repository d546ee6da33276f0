export { UpcomingScreen as default } from '@/features/schedule/employee/UpcomingScreen';
