import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTepPhotoSource } from '../../hooks/useTepPhotos';
import { createThemedStyles } from '../../theme';
import { getIllustration, hasOwnIllustration } from './illustrations';

/**
 * The officer's photo of `species`, or its illustration while there is none or it cannot load.
 * With `width` it is a decorative thumbnail; without, it fills the width and is not cropped.
 */
export function SpeciesPicture({ species, width }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const photoSource = useTepPhotoSource(species.caabCode);
  const [failedSource, setFailedSource] = useState(null);
  const isPhoto = photoSource !== null && photoSource !== failedSource;
  const isThumbnail = width !== undefined;
  const isTypicalOnly = !isPhoto && Boolean(species.caabCode) && !hasOwnIllustration(species);
  const illustration = getIllustration(species);
  const description = t(isPhoto ? 'tep.picture.photo' : 'tep.picture.illustration', {
    name: species.commonName,
  });

  return (
    <View style={{ width }}>
      <Image
        source={isPhoto ? photoSource : illustration}
        placeholder={isPhoto ? illustration : null}
        placeholderContentFit="cover"
        contentFit={isThumbnail ? 'cover' : 'contain'}
        recyclingKey={species.caabCode ?? species.group}
        accessible={!isThumbnail}
        aria-hidden={isThumbnail}
        accessibilityLabel={description}
        onError={() => setFailedSource(photoSource)}
        style={styles.image}
      />
      {isTypicalOnly && (
        <AppText variant="caption" color="textMuted">
          {t('tep.picture.typicalOnly')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  image: { width: '100%', aspectRatio: 3 / 2, borderRadius: 8, backgroundColor: colors.infoTint },
}));
