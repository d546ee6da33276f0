export { TimeReviewScreen as default } from '@/features/calls/review/TimeReviewScreen';
