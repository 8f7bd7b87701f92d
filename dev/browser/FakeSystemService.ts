import type { SystemService } from '@/services/types';

export interface SystemCall {
  method: keyof SystemService;
  /** The URL, the copied text, the shared file's MIME type or the haptic's kind. */
  value: string;
}

/** Records every call. With `hasSideEffects` it also uses the browser's nearest equivalent. */
export class FakeSystemService implements SystemService {
  readonly calls: SystemCall[] = [];

  constructor(private readonly hasSideEffects: boolean) {}

  async shareFile(uri: string, mimeType: string): Promise<void> {
    this.calls.push({ method: 'shareFile', value: mimeType });
    this.openTab(uri);
  }

  async copyText(text: string): Promise<void> {
    this.calls.push({ method: 'copyText', value: text });
    if (this.hasSideEffects) await navigator.clipboard.writeText(text);
  }

  async openInBrowser(url: string): Promise<void> {
    this.calls.push({ method: 'openInBrowser', value: url });
    this.openTab(url);
  }

  async openExternalUrl(url: string): Promise<void> {
    this.calls.push({ method: 'openExternalUrl', value: url });
    this.openTab(url);
  }

  async openAppSettings(): Promise<void> {
    this.calls.push({ method: 'openAppSettings', value: '' });
  }

  delaySuspension(operation: () => Promise<void>): Promise<void> {
    return operation();
  }

  playHaptic(kind: string): void {
    this.calls.push({ method: 'playHaptic', value: kind });
  }

  private openTab(url: string): void {
    if (this.hasSideEffects) window.open(url, '_blank', 'noopener');
  }
}
