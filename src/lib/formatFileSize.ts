const BYTES_PER_KILOBYTE = 1024;

/** Returns "380 KB" or "2.4 MB". Anything smaller than a kilobyte is "1 KB". */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.max(1, Math.round(sizeBytes / BYTES_PER_KILOBYTE));
  if (kilobytes < 1000) return `${kilobytes} KB`;
  return `${Number((kilobytes / BYTES_PER_KILOBYTE).toFixed(1))} MB`;
}
