import { useToast } from '@/components/overlay/ToastProvider';
import { useServices } from '@/services/ServicesProvider';

/** Returns a function that opens the share sheet, and shows a toast if that fails. */
export function useShareFile(): (uri: string, mimeType: string) => void {
  const { system } = useServices();
  const showToast = useToast();
  return (uri, mimeType) => {
    system
      .shareFile(uri, mimeType)
      .catch(() => showToast({ message: 'Couldn’t share this file', isError: true }));
  };
}
