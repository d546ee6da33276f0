export { NewCallScreen as default } from '@/features/calls/start/NewCallScreen';
