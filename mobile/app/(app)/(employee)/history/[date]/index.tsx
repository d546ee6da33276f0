export { HistoryDayScreen as default } from '@/features/history/HistoryDayScreen';
