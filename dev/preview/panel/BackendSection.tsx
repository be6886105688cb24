import { useEffect, useState, type ReactElement } from 'react';
import { createBackendControls, type ReceivedMail, type ServerPush } from '@dev/backend/controls';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Footnote, Section } from '@/components/ui/Section';
import { HStack } from '@/components/ui/Stack';
import { TextInput } from '@/components/ui/TextInput';
import type { PreviewServices } from '../createPreviewServices';

const POLL_INTERVAL_MS = 3000;
const MAIL_PREVIEW_LENGTH = 160;

const controls = createBackendControls(window.location.hostname);

function useReceivedMessages(): { mail: ReceivedMail[]; pushes: ServerPush[] } | null {
  const [messages, setMessages] = useState<ReturnType<typeof useReceivedMessages>>(null);
  useEffect(() => {
    const timer = setInterval(() => {
      Promise.all([controls.listMail(), controls.listPushes()]).then(
        ([mail, pushes]) => setMessages({ mail, pushes }),
        () => setMessages(null),
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return messages;
}

export function BackendSection({ services }: { services: PreviewServices }): ReactElement {
  const messages = useReceivedMessages();
  const [productId, setProductId] = useState('usd-1');
  const [price, setPrice] = useState('89');
  const [status, setStatus] = useState('');

  function publishPrice(): void {
    controls
      .publishPrice(productId, Number(price))
      .then(() => controls.runScheduledFunctions())
      .then(
        () => setStatus('Published. Refresh Deals to see it.'),
        (error: unknown) => setStatus(String(error)),
      );
  }

  if (!messages) return <Footnote>The emulators are starting, or are not running.</Footnote>;
  return (
    <>
      <Section title="Feed price" footnote={status}>
        <HStack>
          <TextInput aria-label="Product id" value={productId} onChangeText={setProductId} />
          <TextInput aria-label="New price" value={price} onChangeText={setPrice} />
          <Button label="Publish" variant="secondary" isCompact onPress={publishPrice} />
        </HStack>
      </Section>
      <Section
        title={`Mail (${messages.mail.length}) and server pushes (${messages.pushes.length})`}
      >
        <RowGroup>
          {messages.mail.map(({ to, subject, text }, index) => (
            <Row
              key={`mail-${index}`}
              title={subject}
              subtitle={`${to}\n${text.slice(0, MAIL_PREVIEW_LENGTH)}`}
            />
          ))}
          {messages.pushes.map((push, index) => (
            <Row
              key={`push-${index}`}
              title={push.title}
              subtitle={push.text}
              onPress={() => services.push.tap(push)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
