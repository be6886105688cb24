import BellRing from 'lucide-react-native/icons/bell-ring';
import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

const OUTGOING_DATA = [
  { key: 'feed', icon: Tag, iconColor: 'purple' },
  { key: 'email', icon: Mail, iconColor: 'info' },
  { key: 'alerts', icon: BellRing, iconColor: 'yellow' },
  { key: 'plan', icon: Sparkles, iconColor: 'accent' },
  { key: 'exports', icon: Share, iconColor: 'cyan' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('privacy');
  return (
    <StackScreen title={t('page.title')}>
      <Card tint="positive">
        <IconTile icon={Smartphone} color="positive" size={52} />
        <Text role="heading" variant="title">
          {t('page.device.title')}
        </Text>
        <Text color="textSecondary">{t('page.device.text')}</Text>
      </Card>
      <Section title={t('page.outgoing')} footnote={t('page.note')}>
        <RowGroup>
          {OUTGOING_DATA.map(({ key, ...iconProps }) => (
            <Row
              key={key}
              {...iconProps}
              title={t(`page.${key}.title`)}
              subtitle={t(`page.${key}.text`)}
            />
          ))}
        </RowGroup>
      </Section>
    </StackScreen>
  );
}
