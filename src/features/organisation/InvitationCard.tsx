import type { Membership } from '@core/api/organisations';
import { useApp } from '@features/shell/appContext';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { Card } from '@ui/Card';
import { Row } from '@ui/Row';
import { Text } from '@ui/Text';
import { useSubmit } from '@ui/useSubmit';

export function InvitationCard({ organisationId, name, invitedBy }: Membership['invitations'][0]) {
  const { membership } = useApp();
  const { submit, busy, error } = useSubmit((accept: boolean) =>
    membership.answer({ organisationId, accept }),
  );
  return (
    <Card>
      <Text role="heading" kind="heading">
        {name}
      </Text>
      <Text>
        {invitedBy} offers you a Pro seat. They see your address, and none of your maps or data.
      </Text>
      {error ? <Banner tone="danger" text={error} /> : null}
      <Row>
        <Button grow kind="outline" label="Decline" disabled={busy} onPress={() => submit(false)} />
        <Button grow label="Accept" busy={busy} onPress={() => submit(true)} />
      </Row>
    </Card>
  );
}
