import { AccessibilityInfo, Keyboard } from 'react-native';
import { create } from 'zustand';

export interface Toast {
  kind: 'success' | 'problem';
  message: string;
  onUndo?: () => void;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast) {
  // The keyboard would cover the toast.
  Keyboard.dismiss();
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
