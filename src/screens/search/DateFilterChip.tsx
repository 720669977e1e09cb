import { subYears } from 'date-fns/subYears';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useEngine } from '../../hooks/useEngine';
import { formatDate } from '../../i18n/format';
import type { DateFilter } from '../../services/search/date-filter';
import { Chip } from '../../ui/Chip';
import { OptionSheet } from '../../ui/OptionSheet';

interface DateFilterChipProps {
  value: DateFilter;
  onChange: (filter: DateFilter) => void;
}

export function DateFilterChip({ value, onChange }: DateFilterChipProps) {
  const { t } = useTranslation();
  const { clock } = useEngine().ports;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lastYear = formatDate(subYears(clock.getTime(), 1).getTime(), 'year');
  const options = [
    { value: 'any', label: t('search.date.any') },
    { value: 'today', label: t('common.today') },
    { value: 'week', label: t('search.date.lastDays', { count: 7 }) },
    { value: 'month', label: t('search.date.lastDays', { count: 30 }) },
    { value: 'thisYear', label: t('search.date.thisYear') },
    { value: 'lastYear', label: t('search.date.lastYear') },
    { value: 'older', label: t('search.date.before', { year: lastYear }) },
  ] as const;
  const { label } = options.find((option) => option.value === value) ?? options[0];

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Chip
        icon={Calendar}
        label={label}
        accessibilityLabel={t('search.date.current', { range: label })}
        isSelected={value !== 'any'}
        onPress={openSheet}
      />
      {isSheetOpen && (
        <OptionSheet<DateFilter>
          title={t('search.date.title')}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
