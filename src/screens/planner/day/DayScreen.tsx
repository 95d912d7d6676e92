import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { IconButton } from '../../../components/IconButton';
import { RetryButton } from '../../../components/RetryButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useToast } from '../../../components/toast/useToast';
import { useApis } from '../../../context/SessionContext';
import type { PlanItem, TripDay } from '../../../domain/trip';
import { listRemainingItems, MAX_ITEM_COUNT, saveItem } from '../../../domain/trip';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { useToday } from '../../../hooks/useToday';
import { joinCaption } from '../../../i18n/joinCaption';
import { useFormatters } from '../../../i18n/useFormatters';
import type { PlannerParamList } from '../../../navigation/routes/plannerRoutes';
import { spacing } from '../../../theme/tokens';
import { useSheetState } from '../useSheetState';
import { useSuggestionRequest } from '../useSuggestionRequest';
import { AddStopSheet } from './AddStopSheet';
import { DayGuard } from './DayGuard';
import { DayMenu } from './DayMenu';
import { DaySummary } from './DaySummary';
import { DayTimeline } from './DayTimeline';
import { EmptyDay } from './EmptyDay';
import { EstimateNotes } from './EstimateNotes';
import { ItemEditorSheet } from './ItemEditorSheet';
import { PassExpiryBanner } from './PassExpiryBanner';
import type { DayEstimateState } from './useDayEstimate';
import { createDayPlanRequest, useDayEstimate } from './useDayEstimate';
import { useUpdateDay } from './useUpdateDay';

type DayScreenProps = NativeStackScreenProps<PlannerParamList, 'PlannerDay'>;

export function DayScreen({ navigation, route }: DayScreenProps): ReactNode {
  return (
    <DayGuard
      dayId={route.params.dayId}
      renderDay={day => <DayContent day={day} navigation={navigation} />}
    />
  );
}

function DayContent({
  day,
  navigation,
}: Pick<DayScreenProps, 'navigation'> & { day: TripDay }): ReactNode {
  const { t } = useTranslation();
  const { formatCalendarDate, locale } = useFormatters();
  const { planner } = useApis();
  const showToast = useToast();
  const isShortScreen = useIsShortScreen();
  const today = useToday();
  const isToday = day.date === today;
  const updateDay = useUpdateDay(day.id);
  const estimateState = useDayEstimate(day, isToday);
  const { estimate, estimatesById } = estimateState;
  const { isPending, startRequest } = useSuggestionRequest(day);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const menu = useSheetState();
  const addSheet = useSheetState();
  const editor = useSheetState<PlanItem>();

  function openAddSheet(): void {
    if (day.items.length < MAX_ITEM_COUNT) {
      addSheet.openSheet();
    } else {
      showToast({ message: t('planner.limits.stops', { limit: MAX_ITEM_COUNT }), isError: true });
    }
  }

  function optimizeDay(): void {
    startRequest(
      signal => planner.optimizeDay(createDayPlanRequest(day), signal),
      itemOrder => navigation.navigate('OptimizedDay', { dayId: day.id, itemOrder }),
    );
  }

  const weekday = formatCalendarDate(day.date, { weekday: 'long' });
  const header = (
    <ScreenHeader
      title={weekday.charAt(0).toLocaleUpperCase(locale) + weekday.slice(1)}
      caption={joinCaption(
        formatCalendarDate(day.date, { day: 'numeric', month: 'long' }),
        isToday && t('planner.today'),
      )}
      trailing={
        <IconButton
          icon={Ellipsis}
          label={t('planner.menu.label')}
          onPress={() => menu.openSheet()}
        />
      }
      onBack={navigation.goBack}
    />
  );
  const footer =
    listRemainingItems(day).length > 0 && day.date >= today ? (
      <ButtonRow>
        <Button
          variant="outlined"
          icon={isShortScreen ? undefined : Plus}
          label={t('planner.day.add')}
          onPress={openAddSheet}
        />
        <Button
          icon={Sparkles}
          label={t('planner.day.optimize')}
          isLoading={isPending}
          onPress={optimizeDay}
        />
      </ButtonRow>
    ) : (
      <Button icon={Plus} label={t('planner.addStop.title')} onPress={openAddSheet} />
    );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <PassExpiryBanner date={day.date} />
        {day.items.length === 0 ? (
          <EmptyDay day={day} onCustomize={editor.openSheet} />
        ) : (
          <>
            <DaySummary day={day} estimate={estimate} />
            <EstimateBanner {...estimateState} />
            <DayTimeline
              day={day}
              estimatesById={estimatesById}
              isToday={isToday}
              scrollRef={scrollRef}
              onEditItem={editor.openSheet}
            />
            {estimate && <EstimateNotes day={day} estimate={estimate} />}
          </>
        )}
      </Animated.ScrollView>
      <DayMenu key={`menu-${menu.key}`} day={day} isOpen={menu.isOpen} onClose={menu.closeSheet} />
      <AddStopSheet
        key={`add-${addSheet.key}`}
        day={day}
        isOpen={addSheet.isOpen}
        onCustomize={item => {
          addSheet.closeSheet();
          editor.openSheet(item);
        }}
        onClose={addSheet.closeSheet}
      />
      {editor.value && (
        <ItemEditorSheet
          key={`editor-${editor.key}`}
          day={day}
          item={editor.value}
          isOpen={editor.isOpen}
          onSave={item => updateDay(current => saveItem(current, item, estimatesById))}
          onClose={editor.closeSheet}
        />
      )}
    </Screen>
  );
}

function EstimateBanner({ estimate, problem, retryEstimate }: DayEstimateState): ReactNode {
  const { t } = useTranslation();
  if (problem === 'offline') {
    return <Banner icon={WifiOff} title={t('common.offline')} message={t('planner.day.offline')} />;
  }
  if (problem === 'failed') {
    return (
      <Banner
        icon={CircleAlert}
        title={t('planner.day.estimateFailed')}
        action={<RetryButton onRetry={retryEstimate} />}
      />
    );
  }
  return (
    estimate?.hours === null && (
      <Banner icon={CalendarX} tone="error" title={t('planner.reasons.park_closed')} />
    )
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
