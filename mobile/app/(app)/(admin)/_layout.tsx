export { AdminTabs as default } from '@/features/shell/RoleTabs';
