import { createExcerpt } from './excerpt';

it('keeps a short text whole, without its blank lines', () => {
  expect(createExcerpt('Hello.\n\nCome in.')).toEqual({
    excerpt: 'Hello.\nCome in.',
    isTruncated: false,
  });
});

it('cuts a long text between words, so that no code shows in part', () => {
  expect(createExcerpt('Code 7391#. '.repeat(40)).excerpt).toMatch(/(Code|7391#)…$/);
});

it('cuts a text of many short lines', () => {
  expect(createExcerpt('a\nb\nc\nd\ne')).toEqual({ excerpt: 'a\nb\nc\nd', isTruncated: true });
});

it('does not split an emoji', () => {
  expect(createExcerpt(`a${'🏊'.repeat(400)}`).excerpt).toMatch(/^a(🏊)+…$/u);
});
