import { Button, Row } from '../Controls';
import { Section } from '../Section';
import { useDeviceState, useHandle } from '../useHandle';

export function NotificationsSection() {
  const { deviceStore } = useHandle();
  const { notifications, progressNotification } = useDeviceState();

  function dismissNotification(id: string): void {
    deviceStore.setState({ notifications: notifications.filter((shown) => shown.id !== id) });
  }

  return (
    <Section title="Notifications">
      {progressNotification && (
        <Row title={progressNotification.title} detail={progressNotification.body}>
          <progress value={progressNotification.progress} />
        </Row>
      )}
      {notifications.map(({ id, title, body }) => (
        <Row key={id} title={title} detail={body}>
          <Button label="Dismiss" onClick={() => dismissNotification(id)} />
        </Row>
      ))}
      {!progressNotification && notifications.length === 0 && <p>None.</p>}
    </Section>
  );
}
