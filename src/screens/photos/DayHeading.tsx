import { millisecondsInDay } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEngine } from '../../hooks/useEngine';
import type { Selection } from '../../hooks/useSelection';
import { formatDate } from '../../i18n/format';
import { getCalendarDate, type PhotoDay } from '../../services/photos/photo-timeline';
import { CheckIndicator } from '../../ui/Checkbox';
import { layoutStyles } from '../../ui/layout-styles';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { createThemedStyles } from '../../ui/useTheme';
import { HEADING_HEIGHT } from './useGridMetrics';

export function DayHeading({ day, selection }: { day: PhotoDay; selection: Selection }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = getCalendarDate(useEngine().ports.clock.getTime());
  const isSelected =
    selection.isActive && day.files.every(({ id }) => selection.selectedIds.has(id));

  function formatDay() {
    if (day.date === today) return t('common.today');
    if (day.date === today - millisecondsInDay) return t('common.yesterday');
    return formatDate(day.date, 'weekday', 'UTC');
  }

  function toggleDay() {
    const ids = new Set(selection.selectedIds);
    day.files.forEach(({ id }) => (isSelected ? ids.delete(id) : ids.add(id)));
    selection.selectItems(ids);
  }

  const title = formatDay();
  return (
    <View style={styles.heading}>
      {selection.isActive && (
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          aria-label={t('photos.selectDay', { day: title })}
          onPress={toggleDay}
          style={styles.checkbox}
        >
          <CheckIndicator isRound isChecked={isSelected} />
        </Touchable>
      )}
      <Text
        role="heading"
        variant="row"
        numberOfLines={1}
        maxFontSizeMultiplier={1.6}
        style={layoutStyles.shrink}
      >
        {title}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    height: HEADING_HEIGHT,
    paddingHorizontal: spacing.list,
    backgroundColor: colors.page,
  },
  checkbox: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginStart: -spacing.xs,
  },
}));
