import { setHours, setMinutes } from 'date-fns';
import { useState } from 'react';

import { MonthCalendar } from './MonthCalendar';
import { Button, Row, Sheet } from '../../src/components';
import { StepperCard } from '../../src/features/training/StepperCard';
import { DateTimeButton } from '../../src/services/DateTimeButton';
import type { DateTimePickerProps } from '../../src/services/DateTimePicker';

/** Opens in a sheet, because the browser's own picker would appear outside the phone frame. */
export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, label, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = () => setIsOpen(false);

  function selectDate(date: Date) {
    onChange(date);
    closePicker();
  }

  return (
    <>
      <DateTimeButton {...props} onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} onClose={closePicker} title={label}>
        {mode === 'date' ? (
          <MonthCalendar {...props} onChange={selectDate} />
        ) : (
          <>
            <Row wrap>
              <StepperCard
                isInteger
                label="Hour"
                value={value.getHours()}
                max={23}
                step={1}
                onChange={(hours) => onChange(setHours(value, hours))}
              />
              <StepperCard
                isInteger
                label="Minute"
                value={value.getMinutes()}
                max={59}
                step={5}
                onChange={(minutes) => onChange(setMinutes(value, minutes))}
              />
            </Row>
            <Button label="Done" onPress={closePicker} />
          </>
        )}
      </Sheet>
    </>
  );
}
