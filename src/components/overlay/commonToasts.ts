import type { Toast } from './ToastView';

export const CHANGE_FAILURE_TOAST: Toast = {
  message: 'Couldn’t save that change. Try again.',
  isError: true,
};
