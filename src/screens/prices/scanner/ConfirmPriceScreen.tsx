import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Calculator from 'lucide-react-native/icons/calculator';
import CameraIcon from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { IconButton } from '../../../components/IconButton';
import { useBottomInsets } from '../../../hooks/useBottomInsets';
import type { PricesScreenProps } from '../../../navigation/routes/pricesRoutes';
import { darkColors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/tokens';
import { createUseStyles } from '../../../theme/useTheme';
import { useConversion } from '../useConversion';
import { usePriceTexts } from '../usePriceTexts';
import { CandidateChoice, SingleCandidate } from './Candidates';
import { LightStatusBar } from './LightStatusBar';

/** Shows the photo, and asks to confirm its one price or to choose among several. */
export function ConfirmPriceScreen({
  navigation,
  route,
}: PricesScreenProps<'ConfirmPrice'>): ReactNode {
  const { candidates, photoUri } = route.params;
  const styles = useStyles();
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const bottomInsets = useBottomInsets();
  const { formatTagPrice } = usePriceTexts();
  const { terms } = useConversion();
  const [selectedPrice, setSelectedPrice] = useState(candidates[0]);
  const isChoice = candidates.length > 1;

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <View style={[styles.photoArea, { paddingTop: top + 10 }]}>
        <Image
          accessible
          role="img"
          aria-label={t('prices.tagPhoto')}
          source={{ uri: photoUri }}
          style={StyleSheet.absoluteFill}
        />
        <IconButton
          icon={ArrowLeft}
          variant="floating"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      </View>
      <View style={[styles.panel, { paddingBottom: bottomInsets.screen }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {isChoice ? (
            <CandidateChoice
              candidates={candidates}
              selectedPrice={selectedPrice}
              terms={terms}
              onSelect={setSelectedPrice}
            />
          ) : (
            <SingleCandidate
              price={selectedPrice}
              terms={terms}
              onEdit={() =>
                navigation.navigate('EnterPrice', { photoUri, initialPrice: selectedPrice })
              }
            />
          )}
        </ScrollView>
        <Button
          label={
            isChoice
              ? t('prices.confirm.use', { price: formatTagPrice(selectedPrice) })
              : t('prices.confirm.accept')
          }
          onPress={() => navigation.navigate('Breakdown', { tagPriceUsd: selectedPrice, photoUri })}
        />
        <ButtonRow>
          <Button
            isSmall
            variant="outlined"
            icon={CameraIcon}
            label={t('prices.confirm.retake')}
            onPress={navigation.goBack}
          />
          <Button
            isSmall
            variant="outlined"
            icon={Calculator}
            label={t('prices.enterManually')}
            onPress={() => navigation.navigate('EnterPrice', { photoUri })}
          />
        </ButtonRow>
      </View>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: darkColors.background },
  photoArea: {
    flexGrow: 1,
    minHeight: 170,
    marginBottom: -radii.sheet,
    paddingHorizontal: spacing.screen,
  },
  panel: {
    flexShrink: 1,
    gap: 10,
    paddingTop: 22,
    paddingHorizontal: spacing.screen,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, paddingBottom: spacing.xs },
}));
