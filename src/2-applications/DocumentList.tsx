import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ApplicationDocument, DocDef } from '../api/types';
import { CardList } from '../components/Card';
import { Row } from '../components/Row';
import { localize } from '../i18n';
import type { AppNavigation } from '../navigation/routes';

import { convertToRemoteFile, describeFile, getFileIcon } from './documents';

export function DocumentList({
  slots,
  documents,
}: {
  slots: DocDef[];
  documents: ApplicationDocument[];
}): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  return (
    <CardList>
      {slots.map(slot => {
        const title = localize(slot, 'label');
        const uploaded = documents.find(({ docKey }) => docKey === slot.key);
        return (
          uploaded && (
            <Row
              key={slot.key}
              icon={getFileIcon(uploaded.mime)}
              title={title}
              subtitle={describeFile(uploaded)}
              onPress={() =>
                navigation.navigate('FileViewer', { title, file: convertToRemoteFile(uploaded) })
              }
            />
          )
        );
      })}
    </CardList>
  );
}
