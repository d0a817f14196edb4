import { t } from 'i18next';

import type { Catalogue } from '../api/catalogue';
import type { Department, DocDef, Service } from '../api/types';
import type { IconName } from '../components/Icon';

export function getDepartmentIcon(department: Department): IconName {
  return department.icon as IconName;
}

export function getDepartmentServices(catalogue: Catalogue, departmentId: string): Service[] {
  return catalogue.services.filter(service => service.departmentId === departmentId);
}

/** `34 services`, or `Register or renew` for the department of club memberships. */
export function describeDepartment(catalogue: Catalogue, departmentId: string): string {
  const services = getDepartmentServices(catalogue, departmentId);
  return services.length === 1 && services[0]?.kind === 'membership'
    ? t('catalogue.registerOrRenew')
    : t('catalogue.serviceCount', { count: services.length });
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
