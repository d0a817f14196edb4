import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';

export function ReplyTemplatesScreen(): ReactElement {
  return <Screen />;
}
