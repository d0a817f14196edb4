import { t } from 'i18next';
import partition from 'lodash/partition';

import type { Catalogue } from '../api/catalogue';
import type { Department, DocDef, Service } from '../api/types';
import type { IconName } from '../components/Icon';
import { matchesSearch } from '../i18n/text';

export function getDepartmentIcon(department: Department): IconName {
  return department.icon as IconName;
}

export function getDepartmentServices(catalogue: Catalogue, departmentId: string): Service[] {
  return catalogue.services.filter(service => service.departmentId === departmentId);
}

/** Matches either language. Services that match by name come before those that match by description. */
export function searchServices(services: Service[], searchText: string): Service[] {
  const getNames = (service: Service): string => `${service.nameAr} ${service.nameEn} ${service.code}`;
  const matches = services.filter(service =>
    matchesSearch(`${getNames(service)} ${service.descriptionAr} ${service.descriptionEn}`, searchText),
  );
  return partition(matches, service => matchesSearch(getNames(service), searchText)).flat();
}

export function acceptsPhotos(slot: DocDef): boolean {
  return slot.mimeTypes.includes('image/jpeg');
}

/** `PDF or photo · up to 10 MB` */
export function describeAcceptedFiles(slot: DocDef): string {
  const acceptsPdf = slot.mimeTypes.includes('application/pdf');
  const types = !acceptsPdf ? 'photo' : acceptsPhotos(slot) ? 'pdfOrPhoto' : 'pdf';
  return t('catalogue.acceptedFiles', { types: t(`catalogue.fileTypes.${types}`), size: slot.maxMb });
}
