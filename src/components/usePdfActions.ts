import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { type RemoteFile, useFetchLocalFile } from '../api/files';
import { useAdapters } from '../platform/AdaptersContext';

import type { Action } from './ActionBar';
import { showErrorToast } from './toast';

/** Share and Print for a PDF, which is downloaded first if the device does not have it. */
export function usePdfActions(file: RemoteFile | undefined): Action[] {
  const { t } = useTranslation();
  const { printing, sharing } = useAdapters();
  const fetchLocalFile = useFetchLocalFile();
  const share = useMutation({
    mutationFn: async (pdf: RemoteFile) => sharing.sharePdf(await fetchLocalFile(pdf), pdf.name),
    onError: showErrorToast,
  });
  const print = useMutation({
    mutationFn: async (pdf: RemoteFile) => printing.printPdf(await fetchLocalFile(pdf), pdf.name),
    onError: showErrorToast,
  });

  if (!file) {
    return [];
  }
  return [
    {
      label: t('common.sharePdf'),
      icon: 'share-outline',
      variant: 'secondary',
      isBusy: share.isPending,
      onPress: () => share.mutate(file),
    },
    {
      label: t('common.print'),
      icon: 'print-outline',
      isBusy: print.isPending,
      onPress: () => print.mutate(file),
    },
  ];
}
