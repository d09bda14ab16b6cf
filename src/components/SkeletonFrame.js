import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

/** Presents the shimmers in `children` to screen readers as one loading indicator. */
export default function SkeletonFrame({style, children}) {
  const {t} = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={style}>
      {children}
    </View>
  );
}
