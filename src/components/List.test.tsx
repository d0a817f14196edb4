import { fireEvent, render, screen } from '@testing-library/react-native';
import { FlatList, View } from 'react-native';

import { initializeI18n } from '../i18n';

import { List } from './List';

const ITEMS = [{ id: '1' }];
const fetchNextPage = jest.fn();

function createList(isFetching) {
  const query = { data: ITEMS, hasNextPage: true, isFetching, fetchNextPage };
  return <List query={query} items={ITEMS} renderItem={() => <View />} emptyState={{}} />;
}

describe('reaching the end during a refetch', () => {
  beforeEach(async () => {
    await initializeI18n('en');
    render(createList(true));
    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  });

  it('does not cancel the refetch', () => {
    expect(fetchNextPage).not.toHaveBeenCalled();
  });

  it('fetches the next page afterwards', () => {
    screen.rerender(createList(false));

    expect(fetchNextPage).toHaveBeenCalledTimes(1);
  });
});
