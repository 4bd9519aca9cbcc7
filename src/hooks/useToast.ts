import { createContext, useContext } from 'react';

import type { Tone } from '../theme/colors';

/** `tone` defaults to `success`. The `success` and `error` tones also play a haptic. */
export type ShowToast = (message: string, tone?: Tone) => void;

export const ToastContext = createContext<ShowToast>(() => {
  throw new Error('useToast requires a ToastProvider');
});

export function useToast(): ShowToast {
  return useContext(ToastContext);
}
