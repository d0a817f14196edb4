import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';

export function ReceiptScreen(): ReactElement {
  return <Screen />;
}
