import { Image } from 'expo-image';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { type BindingProps, useFormField } from '@/components/form/fields';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useIsOnline } from '@/hooks/useConnection';
import { useFilePicker } from '@/hooks/useFilePicker';
import { useIsSingleColumn } from '@/hooks/useFontScale';
import { useImageUpload } from '@/hooks/useImageUpload';
import { useTranslation } from '@/hooks/useTranslation';
import { UPLOADING_KEY } from '@/lib/image-key';
import type { MediaPurpose } from '@/lib/upload';

import { MediaImage } from './MediaImage';
import { ProgressBar } from './ProgressBar';

interface FormImageFieldProps {
  purpose: MediaPurpose;
  label: string;
  hint?: string;
  /** wide shows the whole image as the TV does. circle crops it, as for a portrait. */
  shape?: 'wide' | 'square' | 'circle';
  /** Hides the remove button. Use it with requiredImageKeySchema. */
  isRequired?: boolean;
  allowsCamera?: boolean;
  /** Opens the system's square crop editor after a picture is chosen. */
  isCropped?: boolean;
}

/** Edits a media key or null. The form's schema must use imageKeySchema for this field. */
export function FormImageField<Values extends FieldValues, Output>(
  props: BindingProps<Values, Output> & FormImageFieldProps,
) {
  const { label, shape = 'wide', isCropped = shape === 'circle' } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const { pickImages, pickSquareImage, takePhoto } = useFilePicker();
  const { value, onChange, error, isReadOnly } = useFormField(props);
  const { upload, startUpload, cancelUpload } = useImageUpload(props.purpose, value, onChange);
  const isBesideControls = !useIsSingleColumn() && shape !== 'wide';
  const isUploading = value === UPLOADING_KEY;
  const chooseImage = async () =>
    startUpload(isCropped ? await pickSquareImage() : (await pickImages())[0]);

  function renderPicture() {
    const contentFit = shape === 'circle' ? 'cover' : 'contain';
    const style = [styles[shape], shape === 'wide' && { backgroundColor: colors.screenBackground }];
    if (isUploading) {
      return (
        <Image source={upload?.file.uri} contentFit={contentFit} style={[style, styles.dimmed]} />
      );
    }
    if (value) {
      return (
        <MediaImage
          mediaKey={value}
          label={label}
          contentFit={contentFit}
          isFullSize={shape === 'wide'}
          style={style}
        />
      );
    }
    // The button beside it does the same, so screen readers skip this one.
    return (
      <Touchable
        aria-hidden
        disabled={isReadOnly || !isOnline}
        onPress={chooseImage}
        style={[
          styles[shape],
          styles.empty,
          { borderColor: colors.border, backgroundColor: colors.background },
        ]}
      >
        <Icon
          name={shape === 'circle' ? 'person-outline' : 'image-outline'}
          color="textSecondary"
          size={36}
        />
      </Touchable>
    );
  }

  function renderControls() {
    if (isUploading) {
      return (
        <Row gap="md">
          <Column grows gap="sm">
            <Text variant="label">{t('media.uploading')}</Text>
            <ProgressBar fraction={upload?.fraction ?? 0} label={t('media.uploading')} />
          </Column>
          <Button
            isIconOnly
            variant="secondary"
            icon="close"
            label={t('media.cancelUpload')}
            onPress={cancelUpload}
          />
        </Row>
      );
    }
    const buttonProps = {
      isCompact: true,
      variant: 'secondary',
      isDisabled: !isOnline,
    } as const;
    return (
      <ButtonRow>
        {upload?.canRetry && (
          <Button
            {...buttonProps}
            icon="refresh"
            label={t('common.retry')}
            onPress={() => startUpload(upload.file)}
          />
        )}
        <Button
          {...buttonProps}
          icon="images"
          label={t(value ? 'media.changeImage' : 'media.chooseImage')}
          onPress={chooseImage}
        />
        {props.allowsCamera && (
          <Button
            {...buttonProps}
            icon="camera"
            label={t('media.takePhoto')}
            onPress={async () => startUpload(await takePhoto())}
          />
        )}
        {value && !props.isRequired && (
          <Button
            {...buttonProps}
            variant="plainDestructive"
            label={t('media.removeImage')}
            onPress={() => onChange(null)}
          />
        )}
      </ButtonRow>
    );
  }

  return (
    <Field
      label={label}
      hint={isReadOnly ? undefined : props.hint}
      error={upload?.errorText ?? error}
    >
      <Card role="group" aria-label={label} style={isBesideControls && styles.besideControls}>
        {renderPicture()}
        {!isReadOnly && <View style={isBesideControls && styles.controls}>{renderControls()}</View>}
      </Card>
    </Field>
  );
}

const SIDE_PICTURE = { width: 104, height: 104, alignSelf: 'center' } as const;

const styles = StyleSheet.create({
  wide: { width: '100%', aspectRatio: 16 / 9, borderRadius: radius.sm },
  square: { ...SIDE_PICTURE, borderRadius: radius.sm },
  circle: { ...SIDE_PICTURE, borderRadius: radius.full },
  dimmed: { opacity: 0.6 },
  empty: { alignItems: 'center', borderWidth: 1.5, borderStyle: 'dashed' },
  besideControls: { flexDirection: 'row', alignItems: 'center' },
  controls: { flex: 1 },
});
