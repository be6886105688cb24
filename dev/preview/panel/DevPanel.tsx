import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { HStack } from '@/components/ui/Stack';
import { MILLISECONDS_PER_DAY } from '@/domain/dates';
import type { PreviewServices } from '../createPreviewServices';
import { BackendSection } from './BackendSection';
import { FaultSwitches } from './FaultSwitches';

const TICK_INTERVAL_MS = 1000;

const CLOCK_STEPS_MS = {
  '+2 minutes': 120_000,
  '+1 day': MILLISECONDS_PER_DAY,
  '+7 days': 7 * MILLISECONDS_PER_DAY,
  '+30 days': 30 * MILLISECONDS_PER_DAY,
};

/** Controls the stand-ins beside the preview. It appears in a window at least 860 pixels wide. */
export function DevPanel({ services }: { services: PreviewServices }): ReactElement {
  const { clock, activity, push } = services;
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const timer = setInterval(() => {
      push.fireDue(clock.now());
      setNow(clock.now());
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, push]);

  /** The app spends the skipped time in the background. */
  function changeClock(change: () => void): void {
    activity.emitBackground();
    change();
    push.fireDue(clock.now());
    activity.emitForeground();
  }

  return (
    <ScrollView style={styles.panel}>
      <Section title={`Clock: ${now.toLocaleString()}`}>
        <HStack wraps>
          {Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => (
            <Chip
              key={label}
              label={label}
              onPress={() => changeClock(() => clock.advance(durationMs))}
            />
          ))}
          <Chip label="Reset" onPress={() => changeClock(() => clock.reset())} />
        </HStack>
      </Section>
      <FaultSwitches services={services} />
      <Section title={`Notifications (${push.scheduled.size} pending)`}>
        <RowGroup>
          {push.delivered.map(({ body }, index) => (
            <Row
              key={index}
              title={body.title}
              subtitle={body.text}
              onPress={() => push.tap(body)}
              control={
                body.dueItemId && (
                  <Button
                    label="Mark paid"
                    variant="plain"
                    isCompact
                    onPress={() => push.tap(body, 'markPaid')}
                  />
                )
              }
            />
          ))}
        </RowGroup>
      </Section>
      <BackendSection services={services} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ panel: { maxWidth: 420, paddingHorizontal: 24 } });
