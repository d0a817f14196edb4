import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/Button';
import { showErrorToast } from '../components/toast';
import { useAdapters } from '../platform/AdaptersContext';
import { createDeepLink, type DeepLink } from '../platform/deepLinks';

interface ShareButtonProps {
  title: string;
  text: string;
  link: DeepLink;
}

/** Shares the whole text, because a recipient without the app cannot open the link. */
export function ShareButton({ title, text, link }: ShareButtonProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const shareMutation = useMutation({
    mutationFn: () => sharing.shareText(title, [title, text, createDeepLink(link)].join('\n\n')),
    onError: showErrorToast,
  });
  return (
    <IconButton
      icon="share-outline"
      label={t('content.share')}
      isDisabled={shareMutation.isPending}
      onPress={shareMutation.mutate}
    />
  );
}
