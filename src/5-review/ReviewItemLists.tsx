import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatAnswer } from '../2-applications/answers';
import { convertToRemoteFile, describeFile, getFileIcon } from '../2-applications/documents';
import type { DocDef, FieldDef, Review } from '../api/types';
import { LinkButton } from '../components/Button';
import { CardList } from '../components/Card';
import { Chip } from '../components/Chip';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { isolateText } from '../i18n/text';
import type { AppNavigation } from '../navigation/routes';
import { SPACING } from '../theme';

import { FlagButton } from './FlagButton';
import { createReviewItem, type ReviewItem } from './flags';
import { ItemComments } from './ItemComments';
import { findDocumentChange, useIsAssignee } from './reviewState';

export function ReviewAnswerList({ review }: { review: Review }): ReactElement {
  return (
    <CardList>
      {review.definition.fields.map(field => (
        <AnswerRow key={field.key} review={review} field={field} />
      ))}
    </CardList>
  );
}

export function ReviewDocumentList({ review }: { review: Review }): ReactElement {
  return (
    <CardList>
      {review.definition.requiredDocs.map(slot => (
        <DocumentRow key={slot.key} review={review} slot={slot} />
      ))}
    </CardList>
  );
}

function AnswerRow({ review, field }: { review: Review; field: FieldDef }): ReactElement {
  const { t } = useTranslation();
  const item = createReviewItem('field', field);
  const change = review.resubmission?.changedValues.find(({ key }) => key === field.key);
  const answer = formatAnswer(field, review.values);
  const previousAnswer =
    change &&
    (formatAnswer(field, { [field.key]: change.previousValue ?? '' }) || t('applications.notAnswered'));

  return (
    <ItemGroup review={review} item={item}>
      <View style={styles.answerRow}>
        <View accessible style={styles.answerTexts}>
          <Text variant="caption" color="textSecondary">
            {item.label}
          </Text>
          <View style={styles.answers}>
            {previousAnswer ? (
              <Text
                aria-label={t('review.changes.previousAnswer', { answer: previousAnswer })}
                color="textSecondary"
                style={styles.previousAnswer}
              >
                {previousAnswer}
              </Text>
            ) : null}
            <Text selectable color={answer ? 'text' : 'textSecondary'}>
              {answer || t('applications.notAnswered')}
            </Text>
          </View>
        </View>
        <ItemControls review={review} item={item} changeLabel={change && t('review.changes.changed')} />
      </View>
    </ItemGroup>
  );
}

function DocumentRow({ review, slot }: { review: Review; slot: DocDef }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const item = createReviewItem('document', slot);
  const uploaded = review.documents.find(({ docKey }) => docKey === slot.key);
  const change = findDocumentChange(review, slot.key);
  const previousDocument = change?.previousDocument;
  const changeKind = !uploaded ? 'removed' : previousDocument ? 'replaced' : 'added';

  return (
    <ItemGroup review={review} item={item}>
      <Row
        icon={uploaded ? getFileIcon(uploaded.mime) : 'document-outline'}
        tone={uploaded ? 'brand' : 'neutral'}
        title={item.label}
        subtitle={uploaded ? describeFile(uploaded) : t('review.documents.missing')}
        trailing={
          <ItemControls
            review={review}
            item={item}
            changeLabel={change && t(`review.changes.${changeKind}`)}
          />
        }
        onPress={
          uploaded &&
          (() => navigation.navigate('ReviewDocuments', { applicationId: review.id, docKey: slot.key }))
        }
      />
      {previousDocument && (
        <LinkButton
          label={t('review.changes.openPrevious', { fileName: isolateText(previousDocument.fileName) })}
          onPress={() =>
            navigation.navigate('FileViewer', {
              title: t('review.changes.previousTitle', { label: item.label }),
              file: convertToRemoteFile(previousDocument),
            })
          }
          style={styles.previousLink}
        />
      )}
    </ItemGroup>
  );
}

interface ItemProps {
  review: Review;
  item: ReviewItem;
}

function ItemGroup({ review, item, children }: PropsWithChildren<ItemProps>): ReactElement {
  return (
    <View role="group" aria-label={item.label}>
      {children}
      <ItemComments review={review} item={item} />
    </View>
  );
}

function ItemControls({ review, item, changeLabel }: ItemProps & { changeLabel?: string }): ReactElement {
  const isAssignee = useIsAssignee(review);
  return (
    <View style={[styles.controls, isAssignee && styles.controlsWithButton]}>
      {changeLabel ? <Chip label={changeLabel} tone="info" /> : null}
      <FlagButton review={review} item={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  answerRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  answerTexts: { flex: 1, paddingVertical: SPACING.md },
  answers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  previousAnswer: { textDecorationLine: 'line-through' },
  previousLink: { alignItems: 'flex-start', marginTop: -SPACING.md },
  controls: { flexDirection: 'row', alignItems: 'center' },
  controlsWithButton: { marginEnd: -SPACING.md },
});
