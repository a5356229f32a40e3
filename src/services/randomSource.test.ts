import { createRandomSource } from './randomSource';

it('draws every value from crypto.getRandomValues, each once', () => {
  let nextValue = 0;
  jest
    .spyOn(crypto, 'getRandomValues')
    .mockImplementation(block => block.set(block.map(() => nextValue++)));

  const values = Array.from({ length: 3000 }, createRandomSource());
  jest.restoreAllMocks();

  expect(values).toEqual([...values.keys()]);
});
