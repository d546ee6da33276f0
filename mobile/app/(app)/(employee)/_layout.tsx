export { EmployeeTabs as default } from '@/features/shell/RoleTabs';
