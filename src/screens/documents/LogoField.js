import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {Button, FieldFrame} from '../../components';
import {useSetLogo} from '../../hooks/useCompanyProfile';
import {useServices} from '../../services/ServicesContext';
import {createStyles} from '../../styles';
import {getErrorMessage} from '../../utils/errors';
import {getFileErrorCode} from '../vault/uploadLimits';

const LOGO_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

export function LogoImage({uri}) {
  const {t} = useTranslation('documents');
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Image
        accessible
        aria-label={t('logo.label')}
        source={{uri}}
        resizeMode="contain"
        style={styles.image}
      />
    </View>
  );
}

/** Stores a picked logo at once, apart from the form. */
export default function LogoField({uri}) {
  const {t} = useTranslation('documents');
  const styles = useStyles();
  const {files} = useServices();
  const mutation = useSetLogo();
  const [pickError, setPickError] = useState(null);

  function setLogo(file) {
    setPickError(null);
    if (file && getFileErrorCode(file) === 'tooLarge') {
      files.delete(file);
      setPickError(t('errors.logo_too_large'));
    } else {
      mutation.mutate(file);
    }
  }

  function pickLogo() {
    files.pick({mimeTypes: LOGO_MIME_TYPES}).then(
      file => file && setLogo(file),
      () => setPickError(t('vault:file.pickFailed')),
    );
  }

  return (
    <FieldFrame
      label={t('logo.label')}
      hint={t('logo.hint')}
      error={
        pickError ??
        (mutation.error && getErrorMessage(mutation.error, 'documents'))
      }>
      {uri && <LogoImage uri={uri} />}
      <View style={styles.buttons}>
        <Button
          isCompact
          isExpanded
          variant="secondary"
          icon="image-outline"
          label={t(uri ? 'logo.replace' : 'logo.pick')}
          isBusy={mutation.isPending}
          onPress={pickLogo}
        />
        {uri && (
          <Button
            isCompact
            variant="dangerTint"
            label={t('common:actions.remove')}
            disabled={mutation.isPending}
            onPress={() => setLogo(null)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({colors, radius, spacing}) => ({
  frame: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    // White in both schemes, like the page that the logo is printed on.
    backgroundColor: colors.onHeader,
  },
  image: {width: '100%', height: 64},
  buttons: {flexDirection: 'row', gap: spacing.sm},
}));
