import { normalizeSubject } from './threading';

it.each([
  ['Re: Plan', 'plan'],
  ['RE[2]: Fwd:  Plan ', 'plan'],
  ['AW: SV: Plan', 'plan'],
  ['Re : Plan', 'plan'],
  ['回复：计划', '计划'],
  ['Ответ: План', 'план'],
  ['[dev] Re: Plan', '[dev] plan'],
  ['Re: [dev] Plan', '[dev] plan'],
  ['Reminder: Plan', 'reminder: plan'],
  ['Re:', ''],
])('normalizes the subject %p to %p', (subject, expected) => {
  expect(normalizeSubject(subject)).toBe(expected);
});
