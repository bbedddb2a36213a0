import type { ReactNode } from 'react';
import { Field } from '@/components/inputs';
import { Avatar, Button, Card, Column, Row } from '@/components/ui';
import type { ApiResult } from '@/core/api';
import { useAccount } from '@/hooks/useAccount';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useImagePicker } from '@/hooks/useImagePicker';
import { useTranslation } from '@/i18n';
import { useStores } from '@/store/useStores';
import { AvatarPicker, type AvatarPickerProps } from './AvatarPicker';

/** A photo, which is saved as soon as it is chosen, or else an avatar, which the form saves. */
export function PictureField(avatarProps: AvatarPickerProps): ReactNode {
  const { t } = useTranslation();
  const { auth } = useStores();
  const account = useAccount();
  const pickImage = useImagePicker();
  const setPhoto = useApiCommand('setMyPhoto');
  const deletePhoto = useApiCommand('deleteMyPhoto');

  function storeAccount(result: ApiResult<'setMyPhoto' | 'deleteMyPhoto'>): void {
    if (result.ok) auth.setState({ user: result.value });
  }

  async function uploadPhoto(): Promise<void> {
    const body = await pickImage({ isSquare: true });
    if (body) storeAccount(await setPhoto.sendWithToast({ body }));
  }

  const uploadButton = (
    <Button
      isCompact
      variant="outlined"
      icon="image"
      label={t(account.photoUrl ? 'profileForm.changePhoto' : 'profileForm.addPhoto')}
      isBusy={setPhoto.isPending}
      onPress={uploadPhoto}
    />
  );
  return (
    <Field label={t('profileForm.picture')}>
      {account.photoUrl ? (
        <Card>
          <Row gap="md">
            <Avatar person={account} size={72} />
            <Column grow gap="none">
              {uploadButton}
              <Button
                isCompact
                variant="plain"
                label={t('profileForm.removePhoto')}
                isBusy={deletePhoto.isPending}
                onPress={() => deletePhoto.sendWithToast({}).then(storeAccount)}
              />
            </Column>
          </Row>
        </Card>
      ) : (
        <Card>
          <AvatarPicker {...avatarProps} />
          {uploadButton}
        </Card>
      )}
    </Field>
  );
}
