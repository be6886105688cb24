import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingDeletionBanner } from '@/components/notices/PendingDeletionBanner';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { PageDots } from '@/components/ui/PageDots';
import { Screen } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SpringTouchable } from '@/components/ui/Touchable';
import { RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createDefaultSettings } from '@/domain/settings';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useSetting, useStores } from '@/hooks/useStores';
import { createStyleHook } from '@/hooks/useTheme';
import { SetupPage } from './SetupPage';
import { WelcomeIllustration } from './WelcomeIllustration';

const PAGE_COUNT = 2;

export function FirstRunScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['onboarding', 'common']);
  const deviceLanguage = createDefaultSettings(useStores().services.deviceLocales).language;
  // Choosing Arabic reloads the app, which then resumes on the page where it was chosen.
  const [isSetupVisible, setIsSetupVisible] = useState(useSetting('language') !== deviceLanguage);

  if (isSetupVisible) return <SetupScreen onBack={() => setIsSetupVisible(false)} />;

  const footer = (
    <HStack justify="space-between">
      <PageDots count={PAGE_COUNT} activeIndex={0} />
      <SpringTouchable
        aria-label={t('next')}
        onPress={() => setIsSetupVisible(true)}
        style={styles.next}
      >
        <Icon icon={ArrowRight} color="onAccent" size={24} isDirectional />
      </SpringTouchable>
    </HStack>
  );

  return (
    <Screen glow="strong" footer={footer}>
      <HStack style={styles.header}>
        <Logo cellSize={8} />
        <Text variant="title">{t('common:appName')}</Text>
      </HStack>
      <PendingDeletionBanner />
      <WelcomeIllustration />
      <VStack>
        <Text role="heading" variant="headline">
          {t('welcome.title')}
        </Text>
        <Text color="textSecondary">{t('welcome.message')}</Text>
      </VStack>
    </Screen>
  );
}

function SetupScreen({ onBack }: { onBack: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  useAndroidBack(onBack);
  return (
    <Screen glow="strong">
      <HStack justify="space-between" style={styles.header}>
        <IconButton icon={ArrowLeft} label={t('actions.back')} isDirectional onPress={onBack} />
        <PageDots count={PAGE_COUNT} activeIndex={1} />
      </HStack>
      <SetupPage />
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: { minHeight: TOUCH_TARGET, marginTop: SPACING.md },
  next: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
