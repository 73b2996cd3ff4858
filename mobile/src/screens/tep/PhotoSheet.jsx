import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Sheet } from '../../components/Sheet';
import { useErrorText } from '../../hooks/useApi';
import {
  MAX_PHOTO_MEGABYTES,
  PhotoTooLargeError,
  useTepPhotoChange,
} from '../../hooks/useTepPhotos';
import { SpeciesPicture } from './SpeciesPicture';

const LIMIT = { megabytes: MAX_PHOTO_MEGABYTES };

/** Shows the picture of `species` as fishers see it, and changes or removes its photo. */
export function PhotoSheet({ species, hasPhoto, onClose }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { mutate, isPending, variables: action, error } = useTepPhotoChange(species.caabCode);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const closeConfirmation = () => setIsConfirmingRemoval(false);

  const removalConfirmation = (
    <>
      <AppText>{t('tep.photos.removalQuestion')}</AppText>
      <ButtonRow>
        <Button variant="outline" label={t('common.cancel')} onPress={closeConfirmation} />
        <Button
          variant="danger"
          label={t('tep.photos.confirmRemoval')}
          isLoading={isPending}
          onPress={() => mutate('remove', { onSuccess: closeConfirmation })}
        />
      </ButtonRow>
    </>
  );
  const actions = (
    <>
      <AppText variant="secondary" color="textMuted">
        {t('tep.photos.requirements', LIMIT)}
      </AppText>
      <Button
        icon="image-outline"
        label={t(hasPhoto ? 'tep.photos.replace' : 'tep.photos.choose')}
        isLoading={isPending && action === 'upload'}
        onPress={() => mutate('upload')}
      />
      {hasPhoto && (
        <Button
          variant="danger"
          label={t('tep.photos.remove')}
          disabled={isPending}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
    </>
  );

  return (
    <Sheet title={species.commonName} onClose={onClose}>
      <SpeciesPicture species={species} />
      {error && (
        <Banner
          tone="danger"
          text={
            error instanceof PhotoTooLargeError
              ? t('tep.photos.tooLarge', LIMIT)
              : getErrorText(error)
          }
        />
      )}
      {isConfirmingRemoval ? removalConfirmation : actions}
    </Sheet>
  );
}
