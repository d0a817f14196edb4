import { t } from 'i18next';

import type { ContentItem, ContentKind } from '../../api/content';
import type { ContentRequest } from '../../api/contentEditing';
import type { FormValues, Language } from '../../api/types';
import type { FormField } from '../../components/form/formField';
import { getInputStyle } from '../../components/form/getInputStyle';
import { convertToQatarTime, getCalendarDate } from '../../i18n/dates';
import { SPACING } from '../../theme';

import { parseTypedTime, TIME_PATTERN } from './typedTime';

const MAX_LENGTHS = { title: 160, venue: 160, body: 10_000, description: 10_000 };
const TEXT_ATTRIBUTES = { news: ['title', 'body'], events: ['title', 'venue', 'description'] } as const;
const LONG_TEXT_STYLE = { minHeight: 180 };
const SHORT_TEXT_STYLE = { paddingTop: SPACING.md, paddingBottom: SPACING.md };
const QATAR_UTC_OFFSET = '+03:00';

interface FieldGroup {
  title: string;
  fields: FormField[];
}

export function getFieldGroups(kind: ContentKind): FieldGroup[] {
  const textGroups = [getTextGroup(kind, 'ar'), getTextGroup(kind, 'en')];
  return kind === 'events' ? [...textGroups, getScheduleGroup()] : textGroups;
}

function getTextGroup(kind: ContentKind, language: Language): FieldGroup {
  return {
    title: t(`content.editor.groups.${language}`),
    fields: TEXT_ATTRIBUTES[kind].map(attribute => {
      const key = `${attribute}${language === 'ar' ? 'Ar' : 'En'}` as const;
      const isLongText = attribute === 'body' || attribute === 'description';
      return {
        key,
        type: 'text',
        label: t(`content.editor.fields.${key}`),
        required: true,
        maxLength: MAX_LENGTHS[attribute],
        // A title or a venue wraps, so that all of it is visible, but Return adds no line to it.
        inputProps: {
          multiline: true,
          submitBehavior: isLongText ? 'newline' : 'blurAndSubmit',
          style: [getInputStyle(language), isLongText ? LONG_TEXT_STYLE : SHORT_TEXT_STYLE],
        },
      };
    }),
  };
}

function getScheduleGroup(): FieldGroup {
  const timeField = {
    type: 'text',
    required: true,
    pattern: TIME_PATTERN,
    hint: t('content.editor.timeHint'),
    invalidMessage: t('content.editor.invalidTime'),
    // The numeric keypad has no colon.
    inputProps: { inputMode: 'text', autoCorrect: false, autoCapitalize: 'none' },
  } as const;
  return {
    title: t('content.editor.groups.schedule'),
    fields: [
      { key: 'startDate', type: 'date', required: true, label: t('content.editor.fields.startDate') },
      { ...timeField, key: 'startTime', label: t('content.editor.fields.startTime') },
      {
        key: 'endDate',
        type: 'date',
        required: true,
        notBefore: 'startDate',
        label: t('content.editor.fields.endDate'),
      },
      { ...timeField, key: 'endTime', label: t('content.editor.fields.endTime') },
    ],
  };
}

/** Has a value for every field, so that a cleared input equals an untouched one. */
export function getInitialValues(fields: FormField[], item?: ContentItem): FormValues {
  const itemValues: Record<string, unknown> = {
    ...item,
    ...(item &&
      'startsAt' in item && {
        startDate: getCalendarDate(item.startsAt),
        startTime: getQatarTime(item.startsAt),
        endDate: getCalendarDate(item.endsAt),
        endTime: getQatarTime(item.endsAt),
      }),
  };
  return Object.fromEntries(fields.map(({ key }) => [key, String(itemValues[key] ?? '')]));
}

function getQatarTime(timestamp: string): string {
  return convertToQatarTime(timestamp).toISOString().slice(11, 16);
}

/** `values` must be valid. Direction marks are kept, since an editor places them on purpose. */
export function createContentRequest(
  kind: ContentKind,
  values: FormValues,
  imageId: string | null,
): ContentRequest {
  const getValue = (key: string): string => String(values[key]).trim();
  const getSingleLine = (key: string): string => getValue(key).replace(/\s*\n\s*/g, ' ');
  const getTimestamp = (bound: 'start' | 'end'): string =>
    `${getValue(`${bound}Date`)}T${parseTypedTime(getValue(`${bound}Time`))}:00${QATAR_UTC_OFFSET}`;
  const sharedAttributes = { titleAr: getSingleLine('titleAr'), titleEn: getSingleLine('titleEn'), imageId };
  if (kind === 'news') {
    return { ...sharedAttributes, bodyAr: getValue('bodyAr'), bodyEn: getValue('bodyEn') };
  }
  return {
    ...sharedAttributes,
    descriptionAr: getValue('descriptionAr'),
    descriptionEn: getValue('descriptionEn'),
    venueAr: getSingleLine('venueAr'),
    venueEn: getSingleLine('venueEn'),
    startsAt: getTimestamp('start'),
    endsAt: getTimestamp('end'),
  };
}
