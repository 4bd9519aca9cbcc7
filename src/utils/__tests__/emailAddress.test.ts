import { formatEmailAddress } from '../emailAddress';

it('keeps a short address unchanged', () => {
  expect(formatEmailAddress('deniz.ak@example.com')).toBe('deniz.ak@example.com');
});

it('lets a long address wrap between its parts, but not inside its domain', () => {
  const segments = formatEmailAddress('abdurrahman.karaosmanoglu@example.com').split('\u200b');

  expect(segments).toEqual(['abdurrahman', '.karaosmanoglu', '@example.com']);
});
