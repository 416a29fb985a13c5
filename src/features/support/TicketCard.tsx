import { StyleSheet, View } from 'react-native';

import type { Ticket } from '@core/api/support';
import { formatDay } from '@core/text/dates';
import { Badge } from '@ui/Badge';
import { Card } from '@ui/Card';
import { Row } from '@ui/Row';
import { Text } from '@ui/Text';
import { useColours } from '@ui/theme';
import { space } from '@ui/tokens';

export function TicketCard({ message, priority, answer, createdAt }: Ticket) {
  const { good } = useColours();
  return (
    <Card>
      <Row>
        <Text kind="small" tone="muted" style={styles.when}>
          {formatDay(createdAt)} · {answer === null ? 'Waiting for an answer' : 'Answered'}
        </Text>
        {priority && <Badge label="Priority" />}
      </Row>
      <Text selectable>{message}</Text>
      {answer !== null && (
        <View style={[styles.answer, { borderColor: good }]}>
          <Text kind="smallStrong" tone="good">
            Backsight support
          </Text>
          <Text selectable>{answer}</Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  when: { flex: 1 },
  answer: { borderLeftWidth: 3, paddingLeft: space.md },
});
