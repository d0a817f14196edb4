import { useNavigation } from '@react-navigation/native';

import type { Catalogue } from '../api/catalogue';
import type { AppNavigation } from '../navigation/routes';

import { getDepartmentServices } from './catalogue';

/** Returns a function that opens a department's list, or its service directly if it has only one. */
export function useOpenDepartment(catalogue: Catalogue): (departmentId: string) => void {
  const navigation = useNavigation<AppNavigation>();
  return departmentId => {
    const [firstService, ...otherServices] = getDepartmentServices(catalogue, departmentId);
    if (firstService && otherServices.length === 0) {
      navigation.navigate('ServiceDetail', { serviceId: firstService.id });
    } else {
      navigation.navigate('Department', { departmentId });
    }
  };
}
