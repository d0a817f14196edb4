import type { ReactElement } from 'react';

import { FileView } from '../components/FileView';
import { Screen } from '../components/Screen';
import type { ScreenProps } from '../navigation/routes';

export function FileViewerScreen({ route }: ScreenProps<'FileViewer'>): ReactElement {
  const { title, file } = route.params;
  return (
    <Screen title={title} isScrollable={false}>
      <FileView file={file} label={title} />
    </Screen>
  );
}
