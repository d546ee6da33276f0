export { SignOffScreen as default } from '@/features/calls/signOff/SignOffScreen';
