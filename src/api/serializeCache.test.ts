import { MAX_CACHE_LENGTH, serializeCache } from './serializeCache';

function createQuery(queryHash, dataUpdatedAt, cacheFraction) {
  return { queryHash, state: { dataUpdatedAt, data: 'x'.repeat(MAX_CACHE_LENGTH * cacheFraction) } };
}

function listStoredQueries(queries) {
  const { clientState } = JSON.parse(serializeCache({ clientState: { queries, mutations: [] } }));
  return clientState.queries.map(({ queryHash }) => queryHash);
}

it('omits the oldest query when the cache is full', () => {
  const queries = [createQuery('second', 2, 0.4), createQuery('first', 1, 0.4), createQuery('third', 3, 0.4)];

  expect(listStoredQueries(queries)).toEqual(['third', 'second']);
});

it('keeps older queries when the newest alone exceeds the limit', () => {
  expect(listStoredQueries([createQuery('small', 1, 0.1), createQuery('large', 2, 2)])).toEqual(['small']);
});
