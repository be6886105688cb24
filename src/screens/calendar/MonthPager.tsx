import { startTransition, useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { addMonths, listMonths, type YearMonth } from '@/domain/dates';
import { MonthGrid, type MonthGridProps } from './MonthGrid';
import { SwipePager } from './SwipePager';

interface MonthPagerProps extends MonthGridProps {
  /** The last month whose details have been drawn. Its neighbors are prepared after that. */
  settledMonth: YearMonth | undefined;
  onShowMonth: (month: YearMonth) => void;
}

/** Keeps the adjacent months rendered but hidden, so that a month change only reveals a grid. */
export function MonthPager(props: MonthPagerProps): ReactElement {
  const { month, settledMonth, readMonth, chosenDate, shortfallDate, onSelectDate } = props;
  const [preparedMonths, setPreparedMonths] = useState<YearMonth[]>([]);
  const deferredReadMonth = useDeferredValue(readMonth);
  const deferredShortfallDate = useDeferredValue(shortfallDate);

  useEffect(() => {
    if (settledMonth === undefined) return;
    startTransition(() => setPreparedMonths(listMonths(addMonths(settledMonth, -1), 3)));
  }, [settledMonth]);

  const pageMonths = preparedMonths.includes(month) ? preparedMonths : [...preparedMonths, month];
  return (
    <SwipePager onTurnPage={(step) => props.onShowMonth(addMonths(month, step))}>
      {pageMonths.map((pageMonth) => {
        const isShown = pageMonth === month;
        return (
          <View key={pageMonth} style={!isShown && styles.hidden}>
            <MonthGrid
              month={pageMonth}
              readMonth={isShown ? readMonth : deferredReadMonth}
              shortfallDate={isShown ? shortfallDate : deferredShortfallDate}
              chosenDate={isShown ? chosenDate : null}
              onSelectDate={onSelectDate}
            />
          </View>
        );
      })}
    </SwipePager>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
