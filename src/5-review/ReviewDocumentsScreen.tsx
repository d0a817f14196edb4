import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { convertToRemoteFile } from '../2-applications/documents';
import { useLocalFileQuery } from '../api/files';
import { useReviewQuery } from '../api/review';
import type { ApplicationDocument, Review } from '../api/types';
import { IconButton } from '../components/Button';
import { FileView } from '../components/FileView';
import { FilterTabs } from '../components/FilterTabs';
import { QueryPlaceholder } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useAnnouncement } from '../components/useAnnouncement';
import type { ScreenProps } from '../navigation/routes';
import { SPACING, useColors } from '../theme';

import { FlagButton } from './FlagButton';
import { createReviewItem, type ReviewItem } from './flags';
import { ItemComments } from './ItemComments';
import { findDocumentChange } from './reviewState';

type Version = 'current' | 'previous';

const VERSIONS: Version[] = ['current', 'previous'];

interface DocumentPage {
  item: ReviewItem;
  file: ApplicationDocument;
}

export function ReviewDocumentsScreen({ navigation, route }: ScreenProps<'ReviewDocuments'>): ReactElement {
  const { applicationId, docKey } = route.params;
  const query = useReviewQuery(applicationId);
  const review = query.data;
  const pages = review ? listPages(review) : [];
  const page = pages.find(({ item }) => item.key === docKey) ?? pages[0];

  if (!review || !page) {
    return (
      <Screen query={query}>
        <QueryPlaceholder query={query} skeleton="page" />
      </Screen>
    );
  }
  return (
    <Screen
      title={page.item.label}
      query={query}
      isScrollable={false}
      trailing={<FlagButton review={review} item={page.item} />}
    >
      <DocumentVersions key={page.file.id} review={review} page={page} />
      <ScrollView style={styles.commentArea} contentContainerStyle={styles.comments}>
        <ItemComments review={review} item={page.item} />
      </ScrollView>
      {pages.length > 1 && (
        <Pager
          pages={pages}
          page={page}
          onSelect={({ item }) => navigation.setParams({ docKey: item.key })}
        />
      )}
    </Screen>
  );
}

/** The uploaded documents, in form order. */
function listPages({ definition, documents }: Review): DocumentPage[] {
  return definition.requiredDocs.flatMap(slot =>
    documents
      .filter(({ docKey }) => docKey === slot.key)
      .map(file => ({ item: createReviewItem('document', slot), file })),
  );
}

function DocumentVersions({ review, page }: { review: Review; page: DocumentPage }): ReactElement {
  const { t } = useTranslation();
  const [version, setVersion] = useState<Version>('current');
  const previousFile = findDocumentChange(review, page.item.key)?.previousDocument;
  const file = version === 'previous' && previousFile ? previousFile : page.file;
  return (
    <>
      {previousFile && (
        <FilterTabs<Version>
          options={VERSIONS.map(key => ({ key, label: t(`review.documents.versions.${key}`) }))}
          selectedKey={version}
          onSelect={setVersion}
        />
      )}
      <FileView key={file.id} file={convertToRemoteFile(file)} label={page.item.label} />
    </>
  );
}

interface PagerProps {
  pages: DocumentPage[];
  page: DocumentPage;
  onSelect(page: DocumentPage): void;
}

function Pager({ pages, page, onSelect }: PagerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const index = pages.indexOf(page);
  const previousPage = pages[index - 1];
  const nextPage = pages[index + 1];
  const positionText = t('review.documents.position', { position: index + 1, total: pages.length });
  useAnnouncement(positionText);
  // Prefetches the next document.
  useLocalFileQuery(convertToRemoteFile((nextPage ?? page).file));

  return (
    <View style={[styles.pager, { borderColor: colors.border }]}>
      <IconButton
        icon="chevron-back"
        label={t('review.documents.previous')}
        isDisabled={!previousPage}
        onPress={() => previousPage && onSelect(previousPage)}
        style={styles.pagerButton}
      />
      <Text variant="label">{positionText}</Text>
      <IconButton
        icon="chevron-forward"
        label={t('review.documents.next')}
        isDisabled={!nextPage}
        onPress={() => nextPage && onSelect(nextPage)}
        style={styles.pagerButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  commentArea: { flexGrow: 0, maxHeight: '30%' },
  comments: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.md },
  pager: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm, borderTopWidth: 1 },
  pagerButton: { flex: 1 },
});
