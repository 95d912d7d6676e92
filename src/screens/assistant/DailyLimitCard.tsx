import Hourglass from 'lucide-react-native/icons/hourglass';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { DAILY_MESSAGE_LIMIT } from '../../domain/conversation';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../theme/useTheme';
import { NoticeCard } from '../parks/NoticeCard';
import { useParksActions } from '../parks/ParksActions';

export function DailyLimitCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { selectSegment } = useParksActions();
  const title = t('assistant.limit.title');
  const caption = t('assistant.limit.caption', { limit: DAILY_MESSAGE_LIMIT });
  useAnnouncement(title);
  return (
    <NoticeCard icon={Hourglass} tone="warning" title={title} caption={caption}>
      <ProgressBar progress={1} label={caption} fillColor={colors.warningFill} />
      <Text color="textSecondary">{t('assistant.limit.message')}</Text>
      <ButtonRow>
        <Button
          isSmall
          icon={Timer}
          label={t('assistant.limit.seeWaits')}
          onPress={() => selectSegment('waits')}
        />
        <Button
          isSmall
          variant="outlined"
          icon={Route}
          label={t('assistant.limit.openPlanner')}
          onPress={() => selectSegment('planner')}
        />
      </ButtonRow>
    </NoticeCard>
  );
}
