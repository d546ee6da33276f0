export { HistoryCallScreen as default } from '@/features/history/HistoryCallScreen';
