export { AssignmentScreen as default } from '@/features/schedule/employee/AssignmentScreen';
