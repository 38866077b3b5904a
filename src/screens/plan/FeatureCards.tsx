import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, type IconName, Row, Stack, Text } from '../../components';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useServices } from '../../hooks/useServices';
import { type ColorName, createThemedStyles } from '../../theme';
import { ReadingIllustration } from './ReadingIllustration';

const FREE_FEATURES = ['ledger', 'entry', 'data', 'agent'] as const;

interface FeatureRowProps {
  icon: IconName;
  text: string;
  iconColor: ColorName;
  textColor: ColorName;
}

const HERO_COLORS = { iconColor: 'onSummarySecondary', textColor: 'onSummary' } as const;

function FeatureRow({ icon, text, iconColor, textColor }: FeatureRowProps): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <Icon name={icon} color={iconColor} />
      <Text color={textColor}>{text}</Text>
    </Row>
  );
}

export function PaidFeaturesCard({ hasExpired }: { hasExpired: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value: reader } = useAsyncValue(useServices().hostedReader.fetchDescription, 'reader');
  // A server without a model provider reads only photos, and must not sell voice.
  const isVoiceRead = reader?.inputKinds.includes('voice') ?? true;
  return (
    <Card padding="xl" style={styles.hero}>
      <ReadingIllustration />
      <Stack gap="none">
        {hasExpired && (
          <Text variant="secondary" color="onSummarySecondary">
            {t('plan.panel.expired.headline')}
          </Text>
        )}
        <Text role="heading" variant="title" color="onSummary">
          {t('plan.hero.title')}
        </Text>
      </Stack>
      <Stack gap="sm">
        <FeatureRow {...HERO_COLORS} icon="camera" text={t('plan.hero.receipts')} />
        {isVoiceRead && <FeatureRow {...HERO_COLORS} icon="mic" text={t('plan.hero.voice')} />}
        <FeatureRow {...HERO_COLORS} icon="flash" text={t('plan.hero.noSetup')} />
      </Stack>
    </Card>
  );
}

export function FreeFeaturesCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="sm" padding="xl">
      <Text role="heading" variant="section">
        {t('plan.alwaysFree.title')}
      </Text>
      {FREE_FEATURES.map((feature) => (
        <FeatureRow
          key={feature}
          icon="checkmark"
          text={t(`plan.alwaysFree.${feature}`)}
          iconColor="positive"
          textColor="text"
        />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: { backgroundColor: colors.summary },
}));
