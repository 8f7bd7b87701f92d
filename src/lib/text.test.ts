import { formatSubject } from './text';

it('names a blank subject', () => {
  expect(formatSubject(' ')).toBe('No subject');
});
