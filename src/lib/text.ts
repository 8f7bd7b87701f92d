export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function formatSubject(subject: string): string {
  return subject.trim() || 'No subject';
}
