import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAddToProfile } from '../../hooks/catalogue/useAddToProfile';
import type { VehicleModel } from '../../services/api/types';
import { Button } from '../Button';
import { Row } from '../Stack';
import { ModelPickerSheet } from './ModelPickerSheet';

export function ModelActions({ model }: { model: VehicleModel }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isInProfile, isAdding, addToProfile } = useAddToProfile(model);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Row canWrap>
      <Button
        size="large"
        variant="secondary"
        label={t('catalogue.compare.title')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      />
      {isInProfile ? (
        <Button
          size="large"
          variant="tinted"
          icon="checkmark-circle"
          label={t('catalogue.detail.inProfile')}
          onPress={() => navigation.navigate('Tabs', { screen: 'MyCar' }, { pop: true })}
          style={styles.button}
        />
      ) : (
        <Button
          size="large"
          icon="add"
          label={t('catalogue.detail.addToProfile')}
          isLoading={isAdding}
          onPress={addToProfile}
          style={styles.button}
        />
      )}
      <ModelPickerSheet
        isOpen={isPickerOpen}
        title={t('catalogue.compare.pickOther')}
        excludedModelId={model.id}
        onSelect={(other) => navigation.navigate('Compare', { modelIds: [model.id, other.id] })}
        onClose={() => setIsPickerOpen(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
