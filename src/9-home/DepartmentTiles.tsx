import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getDepartmentIcon } from '../1-catalogue/catalogue';
import { useOpenDepartment } from '../1-catalogue/useOpenDepartment';
import type { Catalogue } from '../api/catalogue';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { localize } from '../i18n';
import { SPACING } from '../theme';

const MIN_TILE_WIDTH = 104;

export function DepartmentTiles({ catalogue }: { catalogue: Catalogue }): ReactElement {
  const openDepartment = useOpenDepartment(catalogue);
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.tiles}>
      {catalogue.departments.map(department => (
        <Card
          key={department.id}
          onPress={() => openDepartment(department.id)}
          style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}
        >
          <Icon name={getDepartmentIcon(department)} size={26} color="onPrimaryContainer" />
          <Text variant="small">{localize(department, 'shortName')}</Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 96,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: 10,
  },
});
