import Toast from 'react-native-toast-message';
import type { Tone } from '@/theme/theme';

export interface ToastContent {
  text: string;
  title?: string;
  tone?: Tone;
  onPress?: () => void;
}

const BRIEF_MS = 3500;
const TIME_TO_ACT_MS = 6000;

export function showToast(content: ToastContent): void {
  const visibilityTime = content.onPress || content.tone === 'error' ? TIME_TO_ACT_MS : BRIEF_MS;
  Toast.show({ type: 'notice', props: content, visibilityTime });
}
