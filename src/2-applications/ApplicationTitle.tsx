import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getSubject } from '../api/applications';
import type { Application } from '../api/types';
import { Text } from '../components/Text';
import { localize } from '../i18n';
import { isolateText } from '../i18n/text';

/** The service's name, above what the application is for. */
export function ApplicationTitle({ application }: { application: Application }): ReactElement {
  const subject = getSubject(application.definition, application.values);
  return (
    <View>
      <Text variant="title">{localize(application.definition, 'name')}</Text>
      {subject ? <Text color="textSecondary">{isolateText(subject)}</Text> : null}
    </View>
  );
}
