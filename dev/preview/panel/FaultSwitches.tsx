import { useState, type ReactElement } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { PreviewServices } from '../createPreviewServices';

const onlineFetch = window.fetch;
const offlineFetch: typeof fetch = () => Promise.reject(new TypeError('Network request failed'));

const FAULTS: Record<string, (services: PreviewServices, isOn: boolean) => void> = {
  Offline({ activity }, isOn) {
    window.fetch = isOn ? offlineFetch : onlineFetch;
    if (!isOn) activity.emitReconnect();
  },
  'Notifications denied'({ push, activity }, isOn) {
    push.permission = isOn ? 'denied' : 'granted';
    activity.emitForeground();
  },
  'Purchases fail'({ billing }, isOn) {
    billing.failure = isOn ? 'unavailable' : null;
  },
  'Disk full'({ databaseFile, mediaStore }, isOn) {
    databaseFile.remainingWriteCount = isOn ? 0 : Infinity;
    mediaStore.isDiskFull = isOn;
  },
  'Unlocking fails'({ deviceLock }, isOn) {
    deviceLock.result = isOn ? 'failed' : 'success';
  },
};

export function FaultSwitches({ services }: { services: PreviewServices }): ReactElement {
  const [states, setStates] = useState<Record<string, boolean>>({});
  return (
    <Section title="Faults">
      <RowGroup>
        {Object.entries(FAULTS).map(([title, applyFault]) => (
          <SwitchRow
            key={title}
            title={title}
            isOn={states[title] ?? false}
            onChange={(isOn) => {
              applyFault(services, isOn);
              setStates({ ...states, [title]: isOn });
            }}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
