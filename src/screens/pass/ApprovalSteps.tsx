import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListItem } from '../../components/ListItem';
import { RadioMark } from '../../components/SelectionMarks';
import { Title } from '../../components/Title';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../i18n/useFormatters';
import { radii, spacing } from '../../theme/tokens';
import { createUseStyles } from '../../theme/useTheme';

export interface ApprovalStepsProps {
  pendingSince: number;
}

/** The progress of a purchase that a parent or a bank has yet to approve. */
export function ApprovalSteps({ pendingSince }: ApprovalStepsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const styles = useStyles();
  const requestTime = new Date(pendingSince);
  useAnnouncement(t('pass.pending.title'));

  return (
    <Card style={styles.card}>
      <Title>{t('pass.pending.title')}</Title>
      <ListItem
        title={t('pass.pending.requestSent')}
        subtitle={`${formatDate(requestTime)} · ${formatTime(requestTime)}`}
        leading={<RadioMark isChecked />}
        style={styles.step}
      />
      <ListItem
        title={t('pass.pending.approval')}
        subtitle={t('pass.pending.approvalSource')}
        leading={
          <View style={styles.currentMark}>
            <Icon icon={Hourglass} tone="warning" size={14} />
          </View>
        }
        style={styles.step}
      />
      <ListItem
        title={t('pass.pending.start')}
        subtitle={t('pass.pending.automaticUnlock')}
        leading={<RadioMark isChecked={false} />}
        style={styles.step}
      />
    </Card>
  );
}

const useStyles = createUseStyles(({ tones }) => ({
  card: { paddingBottom: spacing.sm },
  step: { paddingVertical: 6 },
  currentMark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tones.warning.container,
  },
}));
