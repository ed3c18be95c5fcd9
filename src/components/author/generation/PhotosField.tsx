import { radii } from '@core/tokens';
import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { Icon } from '@/components/common/Icon';
import { PermissionDialog } from '@/components/common/PermissionDialog';
import { Touchable } from '@/components/common/Touchable';
import { layout } from '@/constants/layout';
import { createThemedStyles } from '@/constants/theme';
import { useDevice } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { removeAtIndex } from '@/utils/arrays';
import { MAX_PHOTO_COUNT } from '@/utils/generationForm';

import type { FileFieldProps } from './PdfField';

export function PhotosField({ files: photos, errorMessage, onChange }: FileFieldProps) {
  const styles = useStyles();
  const device = useDevice();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const remainingCount = MAX_PHOTO_COUNT - photos.length;

  const picking = useAction(async (source: 'camera' | 'library') => {
    const newPhotos = await (source === 'camera' ? device.takePhoto() : device.pickPhotos(remainingCount));
    if (newPhotos === 'denied') setIsCameraDenied(true);
    else onChange([...photos, ...newPhotos]);
  });
  const isDisabled = remainingCount <= 0 || picking.isPending;

  return (
    <Field label="Photos" hint={`${photos.length} / ${MAX_PHOTO_COUNT}`} errorMessage={errorMessage}>
      {photos.length > 0 && (
        <View style={layout.wrappingRow}>
          {photos.map(({ uri }, index) => (
            <View key={uri}>
              <Image source={{ uri }} alt={`Photo ${index + 1}`} style={styles.thumbnail} />
              <Touchable
                label={`Remove photo ${index + 1}`}
                hitSlop={8}
                onPress={() => onChange(removeAtIndex(photos, index))}
                style={styles.remove}
              >
                <Icon name="close" size={18} color="onHeader" />
              </Touchable>
            </View>
          ))}
        </View>
      )}
      <View style={layout.wrappingRow}>
        <Button
          label="Camera"
          icon="camera-outline"
          variant="aiTonal"
          isDisabled={isDisabled}
          onPress={() => picking.run('camera')}
          style={layout.grow}
        />
        <Button
          label="Photo library"
          icon="images-outline"
          variant="aiTonal"
          isDisabled={isDisabled}
          onPress={() => picking.run('library')}
          style={layout.grow}
        />
      </View>
      {isCameraDenied && (
        <PermissionDialog
          title="Allow the camera"
          message="Quizfern needs the camera to photograph a page. You can also choose a photo from your library."
          onClose={() => setIsCameraDenied(false)}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: { width: 90, height: 112, borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
  remove: {
    position: 'absolute',
    top: 4,
    right: 4,
    padding: 5,
    borderRadius: 14,
    backgroundColor: colors.backdrop,
  },
}));
