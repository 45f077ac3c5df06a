import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';

import { BrandHero } from '@/components/auth/BrandHero';
import { SignInForm } from '@/components/auth/SignInForm';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { RADII, SPACING } from '@/constants/theme';
import { useSessionStore } from '@/lib/stores/session';
import { createThemedStyles } from '@/lib/theme';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'errors']);
  const styles = useStyles();
  const isExpired = useSessionStore((state) => state.isExpired);
  const scrollRef = useRef<ScrollView>(null);
  const formOffset = useRef(0);

  // Scrolling the hero away leaves room for both fields and the button above the keyboard.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollTo({ y: formOffset.current }),
    );
    return () => subscription.remove();
  }, []);

  return (
    <Screen background="surface" hasDarkTop>
      <ScrollContent
        ref={scrollRef}
        padding="none"
        bounces={false}
        contentContainerStyle={styles.content}
      >
        <BrandHero />
        <Column
          gap="lg"
          style={styles.panel}
          onLayout={(event) => {
            formOffset.current = event.nativeEvent.layout.y;
          }}
        >
          <AppText role="heading" variant="title">
            {t('signIn')}
          </AppText>
          {isExpired && (
            <Notice tone="info" icon={LogOut} message={t('errors:codes.unauthenticated')} />
          )}
          <SignInForm
            onCodeSent={(email) => router.navigate({ pathname: '/code', params: { email } })}
          />
          <AppText variant="detail" color="textTertiary" align="center">
            {t('clientHint')}
          </AppText>
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: 0 },
  panel: {
    paddingTop: SPACING.xxl,
    paddingHorizontal: SPACING.xxl,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
}));
