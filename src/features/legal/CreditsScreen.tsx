import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {useExternalLinks} from '../../hooks/useExternalLinks';
import {
  mdiFormatFont,
  mdiMapMarkerOutline,
  mdiOpenInNew,
  mdiShapeOutline,
} from '../../theme/icons.generated';
import {spacing} from '../../theme/tokens';
import {LegalPage} from './components/LegalPage';
import {LegalSection} from './components/LegalSection';

const CREDITS = [
  {
    key: 'places',
    icon: mdiMapMarkerOutline,
    name: 'GeoNames',
    url: 'https://www.geonames.org/',
    license: 'CC BY 4.0',
    licenseUrl: 'https://creativecommons.org/licenses/by/4.0/',
  },
  {
    key: 'font',
    icon: mdiFormatFont,
    name: 'Plus Jakarta Sans',
    url: 'https://github.com/tokotype/PlusJakartaSans',
    license: 'SIL OFL 1.1',
    licenseUrl: 'https://scripts.sil.org/OFL',
  },
  {
    key: 'icons',
    icon: mdiShapeOutline,
    name: 'Material Design Icons',
    url: 'https://pictogrammers.com/',
    license: 'Apache 2.0',
    licenseUrl: 'https://www.apache.org/licenses/LICENSE-2.0',
  },
] as const;

export function CreditsScreen() {
  const {t} = useTranslation(['legal', 'navigation']);
  const {openUrl} = useExternalLinks();

  return (
    <LegalPage
      title={t('navigation:screen.Credits')}
      headline={t('credits.headline')}
      introduction={t('credits.introduction')}
    >
      {CREDITS.map(({key, icon, name, url, license, licenseUrl}) => (
        <LegalSection key={key} icon={icon} title={name} body={t(`credits.${key}`)}>
          <View style={styles.links}>
            <Button
              variant="link"
              label={t('credits.website')}
              aria-label={t('credits.websiteLabel', {name})}
              trailingIcon={mdiOpenInNew}
              onPress={() => openUrl(url)}
            />
            <Button
              variant="link"
              label={license}
              trailingIcon={mdiOpenInNew}
              onPress={() => openUrl(licenseUrl)}
            />
          </View>
        </LegalSection>
      ))}
    </LegalPage>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginVertical: -spacing.sm,
  },
});
