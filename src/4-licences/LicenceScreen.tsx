import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RemoteFile } from '../api/files';
import { getLicenceFile, useLicenceQuery } from '../api/licences';
import { FileView } from '../components/FileView';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { usePdfActions } from '../components/usePdfActions';
import type { AppNavigation, ScreenProps } from '../navigation/routes';
import { RADIUS } from '../theme';

import { LicenceCard } from './LicenceCard';
import { LicenceDetails } from './LicenceDetails';
import { LicenceNotice } from './LicenceNotice';

const A4_ASPECT_RATIO = 210 / 297;

export function LicenceScreen({ route }: ScreenProps<'Licence'>): ReactElement {
  const { t } = useTranslation();
  const query = useLicenceQuery(route.params.licenceId);
  // The PDF of a revoked licence would read as valid, so it is not offered.
  const file = query.data && query.data.state !== 'revoked' ? getLicenceFile(query.data) : undefined;
  const actions = usePdfActions(file);
  return (
    <Screen title={t('licences.title')} query={query} actions={actions}>
      <QueryView query={query} skeleton="article">
        {licence => (
          <>
            <LicenceCard licence={licence} />
            <LicenceNotice licence={licence} />
            <LicenceDetails licence={licence} />
            {file && <LicencePreview file={file} number={licence.number} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function LicencePreview({ file, number }: { file: RemoteFile; number: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  return (
    <Section
      title={t('licences.document')}
      link={{
        label: t('licences.fullScreen'),
        onPress: () => navigation.navigate('FileViewer', { title: number, file }),
      }}
    >
      <View style={styles.preview}>
        <FileView file={file} label={t('licences.document')} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: A4_ASPECT_RATIO, borderRadius: RADIUS, overflow: 'hidden' },
});
