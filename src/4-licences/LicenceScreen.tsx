import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RemoteFile } from '../api/files';
import { useLicenceQuery } from '../api/licences';
import type { Licence } from '../api/types';
import { CardList } from '../components/Card';
import { FileView } from '../components/FileView';
import { QueryView } from '../components/QueryView';
import { ValueRow } from '../components/Row';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { usePdfActions } from '../components/usePdfActions';
import { formatDate, getCalendarDate } from '../i18n/dates';
import { isolateLeftToRight } from '../i18n/text';
import type { AppNavigation, ScreenProps } from '../navigation/routes';
import { RADIUS } from '../theme';
import { LicenceCard } from './LicenceCard';

const A4_ASPECT_RATIO = 210 / 297;

export function LicenceScreen({ route }: ScreenProps<'Licence'>): ReactElement {
  const { t } = useTranslation();
  const query = useLicenceQuery(route.params.licenceId);
  const actions = usePdfActions(query.data && getLicenceFile(query.data));
  return (
    <Screen title={t('licences.title')} query={query} actions={actions}>
      <QueryView query={query}>{licence => <LicenceContent licence={licence} />}</QueryView>
    </Screen>
  );
}

function LicenceContent({ licence }: { licence: Licence }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const file = getLicenceFile(licence);
  return (
    <>
      <LicenceCard licence={licence} />
      <CardList>
        <ValueRow label={t('licences.verifyCode')} value={isolateLeftToRight(licence.verifyCode)} />
        <ValueRow label={t('licences.issuedOn')} value={formatDate(getCalendarDate(licence.issuedAt))} />
      </CardList>
      <Section
        title={t('licences.document')}
        link={{
          label: t('licences.fullScreen'),
          onPress: () => navigation.navigate('FileViewer', { title: licence.number, file }),
        }}
      >
        <View style={styles.preview}>
          <FileView file={file} label={t('licences.document')} />
        </View>
      </Section>
    </>
  );
}

function getLicenceFile(licence: Licence): RemoteFile {
  return { url: licence.pdfUrl, name: `${licence.number}.pdf`, mime: 'application/pdf' };
}

const styles = StyleSheet.create({
  preview: { aspectRatio: A4_ASPECT_RATIO, borderRadius: RADIUS, overflow: 'hidden' },
});
