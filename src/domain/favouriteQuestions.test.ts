import {
  buildCatalog,
  buildQuestion,
  buildQuestions,
} from '../../dev/testing/contentBuilders';
import { listFavouriteQuestions, splitBySubject } from './favouriteQuestions';

it('lists the most recently flagged question first', () => {
  const [first, second] = buildQuestions(2);
  const catalog = buildCatalog({ questions: [first, second] });

  expect(
    listFavouriteQuestions(new Set([first.id, second.id]), catalog),
  ).toEqual([second, first]);
});

it('skips a favourite that is not cached', () => {
  expect(listFavouriteQuestions(new Set(['unknown']), buildCatalog())).toEqual(
    [],
  );
});

it('has no group for a subject without questions', () => {
  const geometryQuestion = buildQuestion({ subjectId: 'geometry' });
  const catalog = buildCatalog({
    questions: [buildQuestion({ subjectId: 'algebra' }), geometryQuestion],
  });

  expect(splitBySubject([geometryQuestion], catalog)).toMatchObject([
    { subject: { id: 'geometry' }, questions: [geometryQuestion] },
  ]);
});
