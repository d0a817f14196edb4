import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';

export function ReviewDocumentsScreen(): ReactElement {
  return <Screen />;
}
