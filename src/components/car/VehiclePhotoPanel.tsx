import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getVehicleName } from '../../domain/vehicleName';
import { useVehiclePhoto } from '../../hooks/car/useVehiclePhoto';
import { translateErrorCode } from '../../hooks/data/useErrorMessage';
import type { PhotoSource } from '../../platform/photos';
import type { Vehicle } from '../../services/api/types';
import { createThemedStyles } from '../../theme/useTheme';
import { Badge } from '../Badge';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import type { Option } from '../option';
import { OptionSheet } from '../OptionSheet';
import { Column } from '../Stack';
import { VehicleDrawing } from './VehicleDrawing';

const PHOTO_ASPECT_RATIO = 16 / 10;

type PhotoAction = PhotoSource | 'remove';

/** The car's photo, or its drawing, with the upload's state and the photo menu. */
export function VehiclePhotoPanel({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { entry, uri, hasPhoto, pickPhoto, removePhoto } = useVehiclePhoto(vehicle);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuTitle = t(hasPhoto ? 'car.photo.change' : 'car.photo.add');
  const options: Option<PhotoAction>[] = [
    { value: 'camera', icon: 'camera-outline', label: t('car.photo.camera') },
    { value: 'library', icon: 'images-outline', label: t('car.photo.library') },
  ];
  if (hasPhoto) {
    options.push({
      value: 'remove',
      icon: 'trash-outline',
      tone: 'error',
      label: t('car.photo.remove'),
    });
  }

  return (
    <Column gap="sm">
      <View>
        {uri ? (
          <Image
            accessible
            accessibilityLabel={t('car.photo.label', { name: getVehicleName(vehicle) })}
            source={{ uri }}
            // A copy in the image cache would outlive a sign-out.
            cachePolicy="none"
            style={styles.photo}
          />
        ) : (
          <VehicleDrawing model={vehicle.model} />
        )}
        <View style={styles.menuButton}>
          <IconButton
            icon="camera-outline"
            variant="raised"
            label={menuTitle}
            onPress={() => setIsMenuOpen(true)}
          />
        </View>
        <View aria-live="polite" style={styles.status}>
          {entry?.status === 'pendingUpload' && (
            <Badge tone="warning" icon="cloud-upload-outline" label={t('car.photo.pending')} />
          )}
          {hasPhoto && !uri && (
            <Badge icon="cloud-download-outline" label={t('car.photo.notDownloaded')} />
          )}
        </View>
      </View>
      {entry?.status === 'rejected' && (
        <Notice
          tone="error"
          title={t('car.photo.rejected')}
          message={translateErrorCode(t, entry.code)}
          action={{ label: t('car.photo.chooseAnother'), onPress: () => setIsMenuOpen(true) }}
        />
      )}
      <OptionSheet
        isOpen={isMenuOpen}
        title={menuTitle}
        options={options}
        onSelect={(action) => void (action === 'remove' ? removePhoto() : pickPhoto(action))}
        onClose={() => setIsMenuOpen(false)}
      />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  photo: {
    width: '100%',
    aspectRatio: PHOTO_ASPECT_RATIO,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  menuButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  status: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
  },
}));
