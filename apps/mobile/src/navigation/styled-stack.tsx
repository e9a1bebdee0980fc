import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { JSXElementConstructor } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { FONT_FAMILY } from '@/theme/fonts';
import { useCalmMotion } from '@/theme/motion';
import { useColors } from '@/theme/use-theme';
import { useWide } from '@/theme/use-wide';

const TITLE_SIZE = 17;
const MAX_TITLE_GROWTH = 1.2;

/** A title has one line. iOS never enlarges it, and elsewhere the header takes no cap. */
function useTitleSize(): number {
  const { fontScale } = useWindowDimensions();

  return Platform.OS === 'ios'
    ? TITLE_SIZE
    : Math.floor(TITLE_SIZE * Math.min(1, MAX_TITLE_GROWTH / fontScale));
}

/** The browser's stock back arrow is too small for a thumb. */
function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon={ArrowLeft}
      label={t('action.back')}
      className="ml-1"
      onPress={() => navigation.goBack()}
    />
  );
}

interface Props {
  Navigator: JSXElementConstructor<{
    screenOptions: NativeStackNavigationOptions;
  }>;
}

/** Gives a stack the app's headers: `createNativeStackNavigator(…).with(StyledStack)`. */
export function StyledStack({ Navigator }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const fontSize = useTitleSize();
  const wide = useWide();
  const calm = useCalmMotion();

  return (
    <Navigator
      screenOptions={{
        animation: calm ? 'none' : 'default',
        headerShadowVisible: false,
        headerTintColor: colors.ink,
        headerBackButtonDisplayMode: 'minimal',
        headerBackTitle: t('action.back'),
        headerTitleStyle: { fontFamily: FONT_FAMILY.semibold, fontSize },
        // On a tablet: over the content column, and not at the far edge.
        headerTitleAlign: wide ? 'center' : undefined,
        ...(Platform.OS === 'web' && { headerLeft: () => <BackButton /> })
      }}
    />
  );
}
